import { createSignedInStore } from '@/testing/store';
import { readLabelPhoto } from './readLabelPhoto';

describe('readLabelPhoto', () => {
  it.each(['bleach', 'unreadable'])('deletes the photo of the %s label', async (label) => {
    const { store, services } = await createSignedInStore();
    services.controls.label = label;
    const deleteTemporaryPhoto = jest.spyOn(services.photoStore, 'deleteTemporaryPhoto');

    await store.dispatch(readLabelPhoto('file:///cache/label.jpg'));

    expect(deleteTemporaryPhoto).toHaveBeenCalledWith('file:///cache/label.jpg');
  });
});
