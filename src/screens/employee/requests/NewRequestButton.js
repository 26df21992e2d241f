import { addDaysToDate } from '@hourwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { useViewer } from '../../../queries/viewer';
import { PunchMenuItems, ShiftMenuItems } from './RequestMenuItems';

export function NewRequestButton() {
  const { t } = useTranslation();
  const yesterday = addDaysToDate(useViewer().today, -1);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ActionButton icon="plus" label={t('requests.new')} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ModalSheet title={t('requests.new')} onClose={closeSheet}>
          <ListSection>
            <ShiftMenuItems onClose={closeSheet} />
            <PunchMenuItems date={yesterday} onClose={closeSheet} />
          </ListSection>
        </ModalSheet>
      ) : null}
    </>
  );
}
