import { useActivityPrompt } from '../useActivityPrompt';
import { LogSheet } from './LogSheet';
import { NextStepSheet } from './NextStepSheet';

const SHEETS_BY_KIND = { log: LogSheet, nextStep: NextStepSheet };

/** Shows the offer to log a call or to plan a next step, over whichever screen is open. */
export function ActivityPromptHost() {
  const { prompt, setPrompt } = useActivityPrompt();
  if (!prompt) {
    return null;
  }
  const PromptSheet = SHEETS_BY_KIND[prompt.kind];
  return <PromptSheet key={prompt.id} prompt={prompt} onClose={() => setPrompt(null)} />;
}
