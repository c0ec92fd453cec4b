import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('./specs/NativeAppConfiguration', () => ({ getApiBaseUrl: () => 'https://api.example.com/' }));

test('removes the trailing slash of the build setting', () => {
  expect(getApiBaseUrl()).toBe('https://api.example.com');
});
