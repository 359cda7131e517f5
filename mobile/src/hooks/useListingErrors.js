import { useState } from 'react';

/** A listing's messages by field, which show from its first try on. `setTried` says whether there has been one. */
export function useListingErrors({ problems, progress: { failure } }) {
  const [tried, setTried] = useState(false);
  if (failure && !tried) setTried(true);
  return [tried ? { ...failure?.fields, ...problems } : {}, setTried];
}
