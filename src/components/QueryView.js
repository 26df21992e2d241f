import { hasDisplayableData } from '../utils/queryState';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleDataCallout } from './StaleDataCallout';

/** Renders `children(data)`, with the loading, error and offline states of `query`. */
export function QueryView({ query, children }) {
  if (!hasDisplayableData(query)) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <StaleDataCallout query={query} />
      {children(query.data)}
    </>
  );
}
