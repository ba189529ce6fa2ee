import { useLocalValue } from '../../sync';

/**
 * Holds the question that ActivityPromptHost shows, or null. It is stored in SQLite, because the
 * system may end the app during a long call.
 *
 * - `{kind: 'log', id, values}` offers to log a call or a message as the activity `id`.
 * - `{kind: 'nextStep', id}` offers to plan what follows the done activity `id`.
 */
export function useActivityPrompt() {
  const { value: prompt, setValue: setPrompt } = useLocalValue('activityPrompt');
  return { prompt, setPrompt };
}
