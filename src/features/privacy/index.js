import { requireAdmin } from '../admin';
import { PersonalDataAction, PrivacyRow } from './components/entryPoints';
import { ErasePersonScreen } from './screens/ErasePersonScreen';
import { ErasureScreen } from './screens/ErasureScreen';
import { PersonalDataScreen } from './screens/PersonalDataScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export const privacyFeature = {
  screens: {
    Privacy: requireAdmin(PrivacyScreen),
    PersonalData: requireAdmin(PersonalDataScreen),
    ErasePerson: requireAdmin(ErasePersonScreen),
    Erasure: requireAdmin(ErasureScreen),
  },
  adminRows: [{ key: 'privacy', order: 90, Component: PrivacyRow }],
  contactMenuActions: [{ key: 'privacy', order: 90, Component: PersonalDataAction }],
};
