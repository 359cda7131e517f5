import { filesOfList } from './browser-files';

// In a browser expo-image-picker rejects a whole selection over one file that is no image.
export const openPicker = ({ camera, room }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: !camera && room > 1,
      hidden: true,
    });
    if (camera) input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => {
      resolve(filesOfList(input.files));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

/** A browser's picker ends with its page. */
export const takeInterruptedPick = async () => null;
