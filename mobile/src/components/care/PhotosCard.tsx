import { LIMITS } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, type ImageStyle } from 'react-native';

import { Badge, Button, Card, Notice, ProtectedImage, Tappable } from '@/src/components/shared';
import { PictureViewer } from '@/src/components/shared/PictureViewer';
import { SyncMark } from '@/src/components/uploads/SyncMark';
import { AppText, colors, Column, Inline, radii, sizes } from '@/src/design-system';
import { useKeptImage } from '@/src/hooks/useKeptImage';
import type { VisitPhotos } from '@/src/hooks/useVisitPhotos';
import { formatTime } from '@/src/i18n/dates';
import { care } from '@/src/i18n/wording/care';
import type { VisitImage } from '@/src/services/outbox/visitView';

interface PictureProps {
  photo: VisitImage;
  label: string;
  resizeMode: 'cover' | 'contain';
  style: ImageStyle;
}

/** From the phone, or from the server when another phone took it. */
function Picture({ photo, label, ...look }: PictureProps): ReactElement {
  const uri = useKeptImage(photo.fileName);
  if (uri === null) return <ProtectedImage path={`/api/attachments/${photo.id}`} label={label} {...look} />;
  return <Image accessibilityIgnoresInvertColors aria-label={label} source={uri ? { uri } : undefined} {...look} />;
}

export function PhotosCard({ photos, actions }: { photos: VisitImage[]; actions: VisitPhotos }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = photos.find(({ id }) => id === openId);
  const nameOf = (photo: VisitImage): string => care.photo(photos.indexOf(photo) + 1);
  const adding = {
    fill: true,
    variant: 'secondary',
    busy: actions.isSaving,
    disabled: photos.length >= LIMITS.photosPerVisit,
  } as const;
  return (
    <Card
      icon="camera"
      label={care.photos}
      aside={<Badge tone="neutral" label={care.photoCount(photos.length, LIMITS.photosPerVisit)} />}
    >
      {photos.length === 0 ? (
        <AppText color="secondary">{care.photosHelp}</AppText>
      ) : (
        <Inline wrap gap="sm" align="flex-start">
          {photos.map((photo) => (
            <Column key={photo.id} gap="xs" style={styles.tile}>
              <Tappable aria-label={nameOf(photo)} onPress={() => setOpenId(photo.id)}>
                <Picture photo={photo} label={nameOf(photo)} resizeMode="cover" style={styles.thumbnail} />
              </Tappable>
              <SyncMark state={photo} />
            </Column>
          ))}
        </Inline>
      )}
      {actions.error && <Notice tone="danger" text={actions.error} />}
      <Inline wrap gap="sm">
        <Button {...adding} icon="camera" label={care.takePhoto} onPress={() => actions.add('camera')} />
        <Button {...adding} icon="image" label={care.choosePhotos} onPress={() => actions.add('library')} />
      </Inline>
      {open && (
        <PictureViewer
          title={`${nameOf(open)} · ${formatTime(open.at)}`}
          onClose={() => setOpenId(null)}
          renderPicture={(look) => <Picture photo={open} label={nameOf(open)} {...look} />}
          footer={
            <Button variant="danger" icon="trash" label={care.removePhoto} onPress={() => actions.remove(open.id)} />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { maxWidth: '100%' },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
});
