/** On a phone, expo-image decodes a photo only at the size that it is shown. */
export const useSmallCopy = (uri) => uri;
