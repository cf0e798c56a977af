import { settingsSchema } from '@/domain/settings';
import { backupSettingsSchema } from './backupSchema';

it('omits only the settings that stay on the phone', () => {
  const omittedKeys = Object.keys(settingsSchema.shape).filter((key) => !(key in backupSettingsSchema.shape));

  expect(omittedKeys).toEqual(['hasAiConsent', 'activePhotoRequest']);
});
