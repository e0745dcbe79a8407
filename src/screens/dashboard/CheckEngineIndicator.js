import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';

export function CheckEngineIndicator() {
  const navigation = useNavigation();
  const { bus } = useServices();
  const isLightOn = useLiveValue(() => bus.getFreshSample('checkEngineLight')?.value === 1, 1000);
  if (!isLightOn) return null;
  return (
    <ListCard>
      <ListRow
        icon="engine"
        tone="warning"
        title="Check-engine light is on"
        onPress={() => navigation.navigate('TroubleCodes')}
      />
    </ListCard>
  );
}
