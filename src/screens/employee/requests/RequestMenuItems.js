// Rows for a sheet that starts a request. Each closes the sheet, so Back does not return to it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';

function RequestMenuItem({ routeName, params, icon, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRoute() {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <ListItem
      icon={icon}
      title={t(`requests.menu.${routeName}.title`)}
      description={t(`requests.menu.${routeName}.hint`)}
      onPress={openRoute}
    />
  );
}

export function ShiftMenuItems({ shiftId, onClose }) {
  const itemProps = { params: shiftId && { shiftId }, onClose };

  return (
    <>
      <RequestMenuItem routeName="ShiftSwap" icon="repeat" {...itemProps} />
      <RequestMenuItem routeName="ShiftChange" icon="calendar" {...itemProps} />
    </>
  );
}

export function PunchMenuItems({ date, onClose }) {
  const itemProps = { params: { date }, onClose };

  return (
    <>
      <RequestMenuItem routeName="Timesheet" icon="edit-3" {...itemProps} />
      <RequestMenuItem routeName="PunchCorrection" icon="clock" {...itemProps} />
    </>
  );
}
