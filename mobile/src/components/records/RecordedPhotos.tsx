import type { Attachment } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/src/components/shared';
import { EnlargeableImage } from '@/src/components/shared/PictureViewer';
import { AppText, Column, Inline, radii } from '@/src/design-system';
import { formatTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const wording = words.records.detail;

export function RecordedPhotos({ photos }: { photos: Attachment[] }): ReactElement {
  return (
    <Card icon="camera" label={wording.photos}>
      <Inline wrap gap="sm" align="flex-start">
        {photos.map(({ id, remoteUrl, at }, index) => (
          <Column key={id} gap="xs" style={styles.tile}>
            <EnlargeableImage path={remoteUrl} label={wording.photo(index + 1)} style={styles.thumbnail} />
            <AppText variant="caption" color="secondary" align="center">
              {formatTime(at)}
            </AppText>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31%' },
  thumbnail: { width: '100%', height: 'auto', aspectRatio: 1, borderRadius: radii.sm },
});
