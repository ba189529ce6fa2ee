import { useLocalValue, useSession } from '../../sync';

const DEFAULT_SETTINGS = { view: 'day', showsTeam: false, ownerIds: null };

/**
 * Returns the planner's view and whose activities it shows, as kept on this device. `ownerIds` is
 * null for the whole team.
 */
export function usePlannerSettings() {
  const { user } = useSession();
  const { value: settings, setValue, isLoading } = useLocalValue('planner', DEFAULT_SETTINGS);

  return {
    isLoading,
    view: settings.view,
    ownerIds: settings.showsTeam ? null : (settings.ownerIds ?? [user.id]),
    setView: (view) => setValue({ ...settings, view }),
    setOwnerIds: (ownerIds) => setValue({ ...settings, showsTeam: ownerIds === null, ownerIds }),
  };
}
