import { Share } from 'react-native';
import { nativeSharer } from './native-sharer';

it.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
])('reports the share sheet’s %s as %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  await expect(nativeSharer.share('file:///cache/report.pdf')).resolves.toBe(expectedResult);
  expect(Share.share).toHaveBeenLastCalledWith({ url: 'file:///cache/report.pdf' });
});
