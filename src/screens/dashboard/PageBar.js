import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/common/Button';
import { ChipList } from '../../components/common/ChipList';
import { Column, Row } from '../../components/common/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { activatePage, selectActivePage, selectPages } from '../../store/dashboardsSlice';

export function PageBar() {
  const navigation = useNavigation();
  const { peaks, notices } = useServices();
  const dispatchForVehicle = useVehicleDispatch();
  const options = useSelector(selectPages).map(({ id, name }) => ({ value: id, label: name }));

  function resetPeaks() {
    peaks.resetPeaks();
    notices.emit({ tone: 'success', message: 'Peak markers reset' });
  }

  return (
    <Row gap={0} style={styles.bar}>
      <Column isFlexible>
        <ChipList
          label="Page"
          options={options}
          value={useSelector(selectActivePage).id}
          onChange={(pageId) => dispatchForVehicle(activatePage, { pageId })}
        />
      </Column>
      <IconButton icon="restart" size={22} label="Reset peaks" onPress={resetPeaks} />
      <IconButton
        icon="card-plus-outline"
        size={22}
        label="Add a page"
        onPress={() => navigation.navigate('AddPage')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -6 },
});
