import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import licenceList from '../../../assets/attributions/licences.json';
import ListRow from '../../../components/controls/ListRow';
import ScrollableText from '../../../components/focus/ScrollableText';
import Screen from '../../../components/layout/Screen';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import Sheet from '../../../components/overlay/Sheet';
import { joinDetails } from '../../../utils/joinDetails';

const { packages, paragraphs } = licenceList;

const getLicenceText = ({ paragraphIndexes }) =>
  paragraphIndexes.map((index) => paragraphs[index]).join('\n\n');

const LicencesScreen = () => {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState(null);

  const renderPackage = (index) => (
    <ListRow
      title={packages[index].name}
      detail={joinDetails(packages[index].version, packages[index].licence)}
      trailingIcon="chevron-forward"
      isPreferred={index === 0}
      onPress={() => setOpenPackage(packages[index])}
    />
  );

  return (
    <Screen
      title={t('about.licences')}
      subtitle={t('about.packageCount', { count: packages.length })}
    >
      <VirtualGrid itemCount={packages.length} renderItem={renderPackage} />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <ScrollableText
            text={
              getLicenceText(openPackage) ||
              t('about.noLicenceText', { name: openPackage.name, licence: openPackage.licence })
            }
          />
        </Sheet>
      )}
    </Screen>
  );
};

export default LicencesScreen;
