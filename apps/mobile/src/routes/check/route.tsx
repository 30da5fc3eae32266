import { FlashList } from '@shopify/flash-list';
import {
  Button,
  Column,
  EmptyState,
  IN_READING_ORDER,
  Notice,
} from '@stagecue/ui';
import { View } from 'react-native';
import {
  groupBySeverity,
  ResultRow,
  SeverityHeading,
  Verdict,
} from './components/results';
import { useCheck } from './use-check';

export function CheckRoute() {
  const { results, failure, running, run } = useCheck();
  const runButton = (
    <Button
      name="Run check"
      label={running ? 'Checking…' : 'Run check'}
      tone="main"
      disabled={running}
      onPress={run}
    />
  );
  if (!results) {
    return (
      <EmptyState
        icon="fact-check"
        title="Pre-show check"
        message="Looks over every cue, audio file, pin and script page. It never plays a sound."
      >
        {failure !== undefined && <Notice message={failure} />}
        {runButton}
      </EmptyState>
    );
  }
  return (
    <Column className="flex-1 px-2">
      <View className="min-h-15 flex-row items-center gap-3 pl-2">
        <Verdict results={results} />
        {runButton}
      </View>
      <FlashList
        {...IN_READING_ORDER}
        data={groupBySeverity(results)}
        getItemType={(row) => ('count' in row ? 'heading' : 'result')}
        keyExtractor={(row) =>
          'count' in row ? row.severity : `${row.itemId} ${row.code}`
        }
        renderItem={({ item }) =>
          'count' in item ? (
            <SeverityHeading {...item} />
          ) : (
            <ResultRow result={item} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
      />
    </Column>
  );
}
