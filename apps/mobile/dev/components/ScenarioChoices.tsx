import { useEffect, useState } from 'react';

import { ChoiceList } from '../../src/components/ui/ChoiceList';
import { previewAdapters } from '../previewAdapters';

const SCENARIO_URL = `${previewAdapters.server.baseUrl}/dev/scenario`;

const SCENARIOS = [
  { value: 'normal', label: 'Normal week' },
  { value: 'storm', label: 'Storm' },
  { value: 'missingValues', label: 'Missing values' },
  { value: 'slow', label: 'Slow provider' },
  { value: 'providerDown', label: 'Provider down' },
];

/** Sets the server's scenario, then restarts the app with its cached responses expired. */
async function applyScenario(scenario: string) {
  await fetch(SCENARIO_URL, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ scenario }),
  });
  const { fileCache } = previewAdapters;
  for (const name of fileCache.listNames()) {
    const cached = JSON.parse(fileCache.read(name) ?? '{}') as object;
    fileCache.write(name, JSON.stringify({ ...cached, fetchedAtMs: 1 }));
  }
  location.reload();
}

export function ScenarioChoices() {
  const [scenario, setScenario] = useState<string | null>(null);
  useEffect(() => {
    void fetch(SCENARIO_URL)
      .then((response) => response.json() as Promise<{ scenario: string }>)
      .then((body) => setScenario(body.scenario));
  }, []);
  return (
    <ChoiceList
      title="Simulated weather"
      choices={SCENARIOS}
      value={scenario}
      onChange={(value) => void applyScenario(value)}
    />
  );
}
