import { Page } from './Page';
import { QueryPlaceholder } from './QueryPlaceholder';

/** The screen body shown in place of a form or a list until `query` has data. */
export function PlaceholderPage({ query }) {
  return (
    <Page>
      <QueryPlaceholder query={query} />
    </Page>
  );
}
