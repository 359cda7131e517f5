/** Phones have no drop or paste of files. Gives whether a file is being dragged over the page. */
export const usePhotoDrops = () => false;
