import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { QueryView, type QueryState } from '../data/QueryView';

/** Shows the loading or error state of a form's query under a header, so that both have a way back. */
export function PendingScreen({ query, ...headerProps }: ScreenHeaderProps & { query: QueryState<unknown> }) {
  return (
    <Screen {...headerProps}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
