import { attempt, type CheckResult, describeFailure } from '@stagecue/models';
import { useEffect, useState } from 'react';
import { runCheck } from '@/stores/check';
import { useShow } from '@/stores/show';

interface Outcome {
  /** The request and the state of the set that it answers. */
  of: string;
  results?: CheckResult[];
  failure?: string;
}

/** Once asked for, it runs again after every edit, so a fixed item leaves the list. */
export function useCheck() {
  const [requests, setRequests] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();
  const editedAt = useShow(({ show }) => show.set.updatedAt);
  const wanted = requests > 0 ? `${requests} ${editedAt}` : undefined;

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    attempt(runCheck).then(([error, results]) => {
      if (current)
        setOutcome(
          error
            ? { of: wanted, failure: describeFailure(error) }
            : { of: wanted, results },
        );
    });
    return () => {
      current = false;
    };
  }, [wanted]);

  return {
    results: outcome?.results,
    failure: outcome?.failure,
    running: outcome?.of !== wanted,
    run: () => setRequests((count) => count + 1),
  };
}
