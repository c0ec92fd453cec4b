import { appIcon } from './appIcon';
import NativeAppIcon from './specs/NativeAppIcon';

jest.mock('./specs/NativeAppIcon', () => ({
  getAlternateIconName: jest.fn(),
  setAlternateIconName: jest.fn(),
}));

const nativeModule = jest.mocked(NativeAppIcon);

beforeEach(() => jest.resetAllMocks());

test('reports the primary icon as classic', async () => {
  nativeModule.getAlternateIconName.mockResolvedValue(null);
  await expect(appIcon.getIconId()).resolves.toBe('classic');
});

test.each([
  ['turf', 'turf'],
  ['classic', null],
])('sets icon %s by the alternate name %s', async (iconId, expectedName) => {
  nativeModule.getAlternateIconName.mockResolvedValue('gold');
  await appIcon.setIconId(iconId);
  expect(nativeModule.setAlternateIconName).toHaveBeenCalledWith(expectedName);
});

test('does not set the icon that is already current', async () => {
  nativeModule.getAlternateIconName.mockResolvedValue('gold');
  await appIcon.setIconId('gold');
  expect(nativeModule.setAlternateIconName).not.toHaveBeenCalled();
});
