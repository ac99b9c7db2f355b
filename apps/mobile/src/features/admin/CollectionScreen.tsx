import type { ReactNode } from 'react';
import type { StoredManifest } from '../../database/account-values';
import { useManifest } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { Button, Header, QueryList, Screen, type QueryListProps } from '../../ui';

interface CollectionScreenProps<Item> extends QueryListProps<Item> {
  title: string;
  addLabel: string;
  onAdd: () => void;
}

/** A list of groups, templates, keys or webhooks, with the button that adds one. */
export function CollectionScreen<Item extends { id: string }>({
  title,
  addLabel,
  onAdd,
  ...listProps
}: CollectionScreenProps<Item>): ReactNode {
  return (
    <Screen footer={<Button label={addLabel} icon="plus" onPress={onAdd} />}>
      <Header title={title} />
      <QueryList {...listProps} />
    </Screen>
  );
}

/** Presents a list in the manifest as the query of a CollectionScreen. */
export function useManifestList<Item>(
  selectItems: (manifest: StoredManifest) => Item[],
): QueryListProps<Item>['query'] {
  const manifest = useManifest();
  const { sync } = useAccount();
  return { data: manifest && selectItems(manifest), error: null, refetch: sync.refresh };
}
