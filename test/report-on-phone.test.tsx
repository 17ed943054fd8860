import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { screen } from 'expo-router/testing-library';
import { LEVEL_RING } from './jobs';
import { compute, launchEmpty, press } from './phone-app';
import { LOGO } from './report-jobs';

it('previews the report with a photo scaled down as its logo, and runs or opens nothing', async () => {
  const photo = { width: 4000, height: 3000, saveAsync: async () => ({ base64: LOGO.split(',')[1] }) };
  const context = { resize: jest.fn(), renderAsync: async () => photo };
  ImageManipulator.manipulate.mockReturnValue(context);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg', size: 4e6 }] });
  await launchEmpty();
  await compute(LEVEL_RING);
  await press('Export');
  await press('PDF report');
  await press('Details', 'radio');
  await press('Choose a logo');
  await press('Preview', 'radio');
  const {
    source,
    javaScriptEnabled,
    onShouldStartLoadWithRequest: mayLoad,
  } = screen.getByTestId('report').props;
  expect(context.resize).toHaveBeenCalledWith({ width: 227, height: 170 });
  expect(source.html).toContain(`<img src="${LOGO}"`);
  expect([
    javaScriptEnabled,
    mayLoad({ url: 'about:blank' }),
    mayLoad({ url: 'file:///other.html' }),
  ]).toEqual([false, true, false]);
});
