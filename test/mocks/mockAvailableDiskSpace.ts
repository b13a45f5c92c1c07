import { Paths } from 'expo-file-system';

/** Lasts until `jest.restoreAllMocks()`. The library's own mock reports 500 MB. */
export function mockAvailableDiskSpace(byteCount: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}
