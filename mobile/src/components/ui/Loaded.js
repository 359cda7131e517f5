import { stylesHook } from '../../theme';
import { FailedState } from './EmptyState';
import { Spinner } from './Spinner';

export const Waiting = () => (
  <Spinner size="large" style={useStyles().waiting} />
);

/** Draws `children(data)` once a query has any, and its loading or failed state until then. */
export function Loaded({ query, children }) {
  if (query.currentData) return children(query.currentData);
  return query.isError ? <FailedState query={query} /> : <Waiting />;
}

const useStyles = stylesHook(() => ({
  waiting: { margin: 48 },
}));
