import { LIMITS, type Nurse, type ProfileChange } from '@home-nursing/domain';
import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Notice } from '@/src/components/shared';
import { AppText, colors, Inline, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { waitForFix } from '@/src/services/location/position';

const wording = words.account.profile;
const { min, max } = LIMITS.radiusKm;

interface ServiceAreaProps {
  nurse: Nurse;
  isHomeUnsaved: boolean;
  onChange: (change: ProfileChange) => void;
}

export function ServiceArea({ nurse: { radiusKm, homeLat }, isHomeUnsaved, onChange }: ServiceAreaProps): ReactElement {
  const locating = useMutation({
    mutationFn: waitForFix,
    onSuccess: (fix) => fix && onChange({ homeLat: fix.lat, homeLng: fix.lng }),
  });
  const setRadius = (km: number): void => {
    if (km !== radiusKm) onChange({ radiusKm: km });
  };
  return (
    <>
      <Card
        icon="dot-circle-o"
        label={wording.radius}
        aside={<AppText variant="heading">{wording.km(radiusKm)}</AppText>}
      >
        <Inline>
          <Button
            iconOnly
            variant="secondary"
            icon="minus"
            label={wording.narrower}
            disabled={radiusKm <= min}
            onPress={() => setRadius(radiusKm - 1)}
          />
          <Slider
            aria-label={wording.radius}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={radiusKm}
            minimumValue={min}
            maximumValue={max}
            step={1}
            value={radiusKm}
            onValueChange={setRadius}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
          <Button
            iconOnly
            variant="secondary"
            icon="plus"
            label={wording.wider}
            disabled={radiusKm >= max}
            onPress={() => setRadius(radiusKm + 1)}
          />
        </Inline>
      </Card>
      <Card icon="home" label={wording.home}>
        {homeLat === null ? (
          <Notice tone="warning" text={wording.homeMissing} />
        ) : (
          <AppText>{isHomeUnsaved ? wording.homeFound : wording.homeSet}</AppText>
        )}
        {locating.data === null && <Notice tone="danger" text={wording.noFix} />}
        <Button
          variant="secondary"
          icon="location-arrow"
          label={wording.locate}
          busy={locating.isPending}
          onPress={() => locating.mutate()}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.target } });
