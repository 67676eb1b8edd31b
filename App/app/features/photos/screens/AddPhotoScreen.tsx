import { Image, StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { z } from 'zod';

import { captionSchema, type Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { EqualColumns } from '@app/components/EqualColumns';
import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';
import { MutationModal } from '@app/components/MutationModal';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import type { AppScreenProps } from '@app/navigation/types';
import { CORNER_RADIUS, useAppTheme } from '@app/theme';

import { ImageFailureNotice } from '../components/ImageFailureNotice';
import { useAddPhotoMutation } from '../endpoints';
import { usePickedImage } from '../hooks/usePickedImage';

const formSchema = z.object({ caption: captionSchema });

export function AddPhotoScreen({ route }: AppScreenProps<'AddPhoto'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => <AddPhotoForm tag={tag} />}
    </TagGuard>
  );
}

function AddPhotoForm({ tag }: { tag: Tag }) {
  const { colors } = useAppTheme();
  const { image, failure, pickImage, reportMissingImage } = usePickedImage();
  const [addPhoto, mutation] = useAddPhotoMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { caption: '' },
  });
  const submitForm = handleSubmit(({ caption }) =>
    image ? addPhoto({ tag, image, caption }) : reportMissingImage(),
  );

  return (
    <MutationModal
      mutation={mutation}
      isDirty={formState.isDirty || image !== undefined}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <EqualColumns>
        <ActionButton
          variant="tonal"
          icon="camera-outline"
          label="Camera"
          onPress={() => pickImage('camera')}
        />
        <ActionButton
          variant="tonal"
          icon="image-outline"
          label="Gallery"
          onPress={() => pickImage('gallery')}
        />
      </EqualColumns>
      {failure && <ImageFailureNotice failure={failure} />}
      {/* Above the image, so that the keyboard does not cover it. */}
      <ListSection>
        <FieldRow>
          <FormTextField
            control={control}
            name="caption"
            label="Caption"
            placeholder="Optional"
            returnKeyType="done"
          />
        </FieldRow>
      </ListSection>
      {image && (
        <Image
          accessible
          aria-label="Chosen photo"
          source={{ uri: image.uri }}
          resizeMode="contain"
          style={[styles.image, { backgroundColor: colors.surface }]}
        />
      )}
    </MutationModal>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: CORNER_RADIUS },
});
