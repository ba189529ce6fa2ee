import { useNavigation } from '@react-navigation/native';

/** Returns the entry of an ActionSheet's `actions` that opens the history of a record. */
export function useHistoryAction(entity, id) {
  const navigation = useNavigation();
  return {
    label: 'History',
    description: 'Who changed what, and when',
    icon: 'history',
    onPress: () => navigation.navigate('History', { entity, id }),
  };
}
