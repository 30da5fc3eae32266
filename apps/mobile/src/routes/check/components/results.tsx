import { type CheckResult, countOf, type Severity } from '@stagecue/models';
import { Button, Eyebrow, Heading, Icon, Words } from '@stagecue/ui';
import { View } from 'react-native';
import { fix } from '../fix';

const SEVERITIES = {
  error: { heading: 'Must fix', icon: 'error', tone: 'alarm' },
  warning: { heading: 'Warnings', icon: 'warning', tone: 'caution' },
  ok: { heading: 'OK', icon: 'check-circle', tone: 'live' },
} as const;

interface Group {
  severity: Severity;
  count: number;
}

const withSeverity = (results: CheckResult[], severity: Severity) =>
  results.filter((result) => result.severity === severity);

export const groupBySeverity = (
  results: CheckResult[],
): (Group | CheckResult)[] =>
  (['error', 'warning', 'ok'] as const).flatMap((severity) => {
    const group = withSeverity(results, severity);
    return group.length > 0
      ? [{ severity, count: group.length }, ...group]
      : [];
  });

export function Verdict({ results }: { results: CheckResult[] }) {
  const errors = withSeverity(results, 'error').length;
  const warnings = withSeverity(results, 'warning').length;
  const verdict = errors > 0 ? 'Not ready' : 'Ready';
  return (
    <View role="status" aria-live="polite" className="flex-1">
      <Heading tight numberOfLines={2} tone={errors > 0 ? 'alarm' : 'live'}>
        {results.length > 0 ? verdict : 'No cues yet'}
      </Heading>
      <Words
        tight
        numberOfLines={2}
        tone="muted"
        size="xs"
      >{`${countOf(errors, 'error')}, ${countOf(warnings, 'warning')}`}</Words>
    </View>
  );
}

export function SeverityHeading({ severity, count }: Group) {
  return (
    <Eyebrow
      role="heading"
      aria-level={3}
      className="px-2 pt-4 pb-2"
    >{`${SEVERITIES[severity].heading} · ${count}`}</Eyebrow>
  );
}

export function ResultRow({ result }: { result: CheckResult }) {
  const { icon, tone } = SEVERITIES[result.severity];
  return (
    <View
      testID={`check-${result.severity}`}
      className="border-line bg-card mb-2 min-h-18 flex-row items-center gap-3 rounded-2xl border px-3 py-2"
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Words steady face="bold">
          {result.title}
        </Words>
        <Words steady tone="muted" size="xs">
          {result.message}
        </Words>
      </View>
      {result.severity !== 'ok' && (
        <Button
          name={`Fix ${result.title}`}
          label="Fix"
          size="small"
          onPress={() => fix(result)}
        />
      )}
    </View>
  );
}
