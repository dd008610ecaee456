import { ListEditorScreen } from './ListEditorScreen';
import { PublicListScreen } from './PublicListScreen';
import { useOwnCustomList } from './useOwnCustomList';

export function ListScreen({ listId }: { listId: string }) {
  const ownList = useOwnCustomList(listId);
  return ownList ? <ListEditorScreen list={ownList} /> : <PublicListScreen listId={listId} />;
}
