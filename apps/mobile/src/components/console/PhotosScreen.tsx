import { useMutation } from '@tanstack/react-query';
import { LIMITS, type Winery } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrivatePhoto } from '@/components/messages/PrivatePhoto';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Body, layout } from '@/components/ui/Layout';
import { changePhotos, written } from '@/hooks/console';
import { api } from '@/stores/api';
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
  const without = (ids: string[]): string[] => ids.filter((other) => other !== id);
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
          write={() => changePhotos(winery.id, without)}
        />
        {place > 0 && (
          <WriteAction
            label="Show first"
            spokenAs={`Show first: ${name}`}
            icon="arrow-up"
            write={() => changePhotos(winery.id, (ids) => [id, ...without(ids)])}
          />
        )}
        <HideAction name={name} hidden={hidden} setHidden={(hide) => api().photos.setHidden(id, hide)} />
      </View>
    </View>
  );
}

function Photos({ winery }: { winery: Winery }): ReactElement {
  const online = useOnline();
  const { mutate: add, isPending } = useMutation({
    async mutationFn(base64: string) {
      const { id } = await api().photos.upload(base64);
      await written(changePhotos(winery.id, (ids) => [...ids, id]));
      hapticTick();
      notify('Photo added');
    },
  });
  async function pick(): Promise<void> {
    const most = LIMITS.photosPerWinery;
    if (winery.photoIds.length >= most)
      return notify(`A winery can have at most ${most} photos. Delete one first.`);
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
