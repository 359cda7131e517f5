import { baseQuery, post } from '.';

// A photo on a weak signal takes far longer than any other call.
const UPLOAD_TIMEOUT_MS = 120_000;

/** `store` holds `dispatch`, `getState` and an abort `signal`. Gives `{ data }` or `{ error }`. */
export function uploadPhoto({ formPart, purpose, onProgress }, store) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', formPart);
  return baseQuery(
    {
      ...post('/media', form),
      // Without this axios labels the form as URL-encoded on a phone. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
    store,
  );
}
