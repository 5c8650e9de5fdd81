import { services } from '../stores/services';
import { attempt } from '../stores/toastStore';

/** An import is listed with its extension, so `typedName` may repeat it. */
function stripExtension(itemId: string, typedName: string): string {
  const item = services().library.item(itemId);
  if (item?.kind !== 'imported' || !item.extension) return typedName;
  const name = typedName.trim();
  if (name === item.name) return name;
  const suffix = `.${item.extension}`;
  return name.toLowerCase().endsWith(suffix.toLowerCase()) ? name.slice(0, -suffix.length) : name;
}

/** Returns the message for an invalid or taken `typedName`, or null. */
export function validateName(itemId: string, typedName: string): string | null {
  return services().library.nameProblem(itemId, stripExtension(itemId, typedName));
}

export function renameItem(itemId: string, typedName: string): Promise<void> {
  return attempt(
    () => services().library.rename(itemId, stripExtension(itemId, typedName)),
    "Couldn't rename this file",
  );
}
