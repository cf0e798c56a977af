import { screen } from '@testing-library/react-native';
import { deleteScan } from '@/storage/scanPhotos';
import { listUnfinishedScans } from '@/storage/scans';
import { advanceTime, pressButton, renderSignedInApp, selectTab } from '@/testing/renderApp';
import { suspendMethod } from '@/testing/suspendMethod';

it.each(['valid', 'noRoom'])(
  'shows no toast for a scan deleted in flight, in scenario %s',
  async (scenario) => {
    const { services, database } = await renderSignedInApp({ settings: { lastRoomName: 'Bathroom' } });
    services.controls.aiScenario = scenario;
    const request = suspendMethod(services.apiClient, 'scanRoom');
    await selectTab('Scan');
    await pressButton('Take a photo');
    await pressButton('Make my checklist');
    await pressButton('Carry on while it works');
    const [scan] = await listUnfinishedScans(database);
    await deleteScan(database, scan.id);

    request.resume();
    await advanceTime();

    expect(screen.queryByRole('button', { name: /^(View scan|Open)$/ })).not.toBeOnTheScreen();
    expect(screen.queryByText(/That didn’t save/)).not.toBeOnTheScreen();
  },
);
