// Shows the current menu or question over the whole app.
import { t } from "@lingui/core/macro";
import { fold } from "@restoration/core/text/fold";
import { useEffect, useState, type ReactElement } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { SPACE } from "../constants/theme";
import { usePrompts, type Action, type Prompt } from "../hooks/prompts";
import { Column } from "./Box";
import { Button } from "./Button";
import { Rows } from "./Card";
import { ListRow } from "./ListRow";
import { Picture } from "./Picture";
import { SearchBox } from "./SearchBox";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

const PHOTO_HEIGHT = 140;

function cancel(): true {
  usePrompts.getState().prompt?.onCancel?.();
  usePrompts.setState({ prompt: null });
  return true;
}

function choose({ onPress }: Action): unknown {
  usePrompts.setState({ prompt: null });
  return onPress();
}

function Menu({ actions, create }: Prompt): ReactElement {
  const [search, setSearch] = useState("");
  const typed = search.trim();
  const matches = actions.filter(({ label }) => fold(label).includes(fold(typed)));
  const isNew = !!typed && !matches.some(({ label }) => fold(label) === fold(typed));
  return (
    <>
      {create && (
        <SearchBox placeholder={t`Search, or type a new name`} value={search} onChange={setSearch} />
      )}
      <Rows>
        {[...(create && isNew ? [create(typed)] : []), ...matches].map((action, place) => (
          <ListRow
            key={`${place} ${action.label}`}
            label={action.label}
            icon={action.icon}
            colour={action.tone === "danger" ? "dangerText" : undefined}
            mark={null}
            onPress={() => choose(action)}
          />
        ))}
      </Rows>
    </>
  );
}

export function PromptHost(): ReactElement | null {
  const prompt = usePrompts((state) => state.prompt);
  useEffect(() => {
    if (!prompt || Platform.OS === "web") return;
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener("hardwareBackPress", cancel);
    return () => listener.remove();
  }, [prompt]);
  if (!prompt) return null;

  const { title, message, photoUri, actions, cancelLabel = t`Cancel`, onCancel } = prompt;
  return (
    <Dialog key={title} title={title} onClose={cancel}>
      {!!photoUri && (
        <View style={{ height: PHOTO_HEIGHT }}>
          <Picture uri={photoUri} subject={photoUri} fit="contain" label={t`The photo in question`} />
        </View>
      )}
      {!!message && <Text style={{ paddingHorizontal: SPACE.tiny }}>{message}</Text>}
      {onCancel ? (
        <Column gap="small">
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              tone={action.tone}
              isTall
              onPress={() => choose(action)}
            />
          ))}
          <Button label={cancelLabel} tone="quiet" onPress={cancel} />
        </Column>
      ) : (
        <Menu {...prompt} />
      )}
    </Dialog>
  );
}
