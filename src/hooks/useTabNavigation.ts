import { useNavigation } from '@react-navigation/native';
import { useSelection } from '../context/SelectionContext';
import type { NamedPlace } from '../domain/savedPlaces';
import type { RootNavigation, TabParamList } from '../navigation/routes';

/** Closes every screen above the tabs. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation<RootNavigation>();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}

export function useShowOnMap(): (place: NamedPlace) => void {
  const { setAnchor } = useSelection();
  const openTab = useOpenTab();
  return ({ label, description, lat, lon }) => {
    setAnchor({ type: 'place', label, description, lat, lon });
    openTab('Map');
  };
}
