import { Image } from 'expo-image';

// On a phone the app itself is already on the device, and expo-image caches the photos.
export function installOfflineShell() {}

export const forgetCachedPhotos = () =>
  Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);

export const isOutdated = async () => false;

export { reloadAppAsync as reloadApp } from 'expo';
