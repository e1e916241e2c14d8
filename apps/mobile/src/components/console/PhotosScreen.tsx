import { useMutation } from '@tanstack/react-query';
import { LIMITS, TOO_MANY_PHOTOS, type Winery } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrivatePhoto } from '@/components/messages/PrivatePhoto';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Body, layout } from '@/components/ui/Layout';
import { written } from '@/hooks/console';
import { addPhoto, deletePhoto, setPhotoHidden, showPhotoFirst } from '@/hooks/winery-photos';
import { hapticTick } from '@/lib/device/haptics';
import { pickPhoto } from '@/lib/device/photo';
import { notify } from '@/lib/notices';
import { useOnline } from '@/stores/connectivity';
import { AddFirst } from './AddFirst';
import { HiddenNote, HideAction } from './Hiding';
import { WineryFrame } from './WineryFrame';
import { WriteAction, deletion } from './WriteAction';

function PhotoEntry({ winery, id }: { winery: Winery; id: string }): ReactElement {
  const place = winery.photoIds.indexOf(id);
  const name = `photo ${place + 1}`;
  const hidden = Boolean(winery.hiddenPhotoIds?.includes(id));
  return (
    <View style={layout.tight}>
      <PrivatePhoto id={id} label={`${winery.name}, ${name}`} style={styles.photo} />
      {hidden && <HiddenNote />}
      <View style={layout.wrap}>
        <WriteAction
          label="Delete"
          spokenAs={`Delete ${name}`}
          icon="trash-can-outline"
          emphasis="danger"
          question={deletion(name)}
          write={() => deletePhoto(winery.id, id)}
        />
        {place > 0 && (
          <WriteAction
            label="Show first"
            spokenAs={`Show first: ${name}`}
            icon="arrow-up"
            write={() => showPhotoFirst(winery.id, id)}
          />
        )}
        <HideAction name={name} hidden={hidden} setHidden={(hide) => setPhotoHidden(id, hide)} />
      </View>
    </View>
  );
}

function Photos({ winery }: { winery: Winery }): ReactElement {
  const online = useOnline();
  const { mutate: add, isPending } = useMutation({
    async mutationFn(base64: string) {
      await written(addPhoto(winery.id, base64));
      hapticTick();
      notify('Photo added');
    },
  });
  async function pick(): Promise<void> {
    if (winery.photoIds.length >= LIMITS.photosPerWinery) return notify(TOO_MANY_PHOTOS);
    const photo = await pickPhoto();
    if (photo) add(photo.base64);
  }
  const adding = { label: 'Add photo', disabled: !online, busy: isPending, onPress: pick };

  if (winery.photoIds.length === 0) {
    return (
      <AddFirst
        noun="photo"
        icon="image-multiple-outline"
        message="It heads your winery’s page."
        adding={adding}
      />
    );
  }
  return (
    <>
      <Body contentContainerStyle={styles.list}>
        {winery.photoIds.map((id) => (
          <PhotoEntry key={id} winery={winery} id={id} />
        ))}
      </Body>
      <AddButton {...adding} />
    </>
  );
}

export function PhotosScreen(): ReactElement {
  return <WineryFrame title="Photos">{(winery) => <Photos winery={winery} />}</WineryFrame>;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2 },
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
