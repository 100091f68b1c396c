import { t } from "@lingui/core/macro";
import type { Attachment } from "@restoration/core/attachments/attachment";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { CornerTick } from "../../components/CheckRow";
import { Photo } from "../../components/Photo";
import { Tile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { RADIUS, SPACE } from "../../constants/theme";
import { dotted } from "../../utils/format";
import { categoryLabel } from "../../utils/projectWords";

// Each tile fetches its thumbnail, and an album may hold 500.
const PAGE = 60;

interface Props {
  photos: Attachment[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

export function PhotoChooser({ photos, chosenIds, onChange }: Props): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const toggle = (id: string): void =>
    onChange(chosenIds.includes(id) ? chosenIds.filter((each) => each !== id) : [...chosenIds, id]);
  return (
    <>
      <Row>
        <Button label={t`Choose all`} onPress={() => onChange(photos.map(({ id }) => id))} />
        <Button label={t`Choose none`} onPress={() => onChange([])} />
      </Row>
      <View style={{ flexDirection: "row", flexWrap: "wrap" }}>
        {photos.slice(0, shown).map((photo) => (
          <Touchable
            key={photo.id}
            role="checkbox"
            aria-checked={chosenIds.includes(photo.id)}
            aria-label={dotted(t`Photo`, categoryLabel(photo.category), photo.caption)}
            onPress={() => toggle(photo.id)}
            style={{ width: "33.33%", padding: SPACE.hair }}
          >
            <Tile style={{ aspectRatio: 1, borderRadius: RADIUS.photo }}>
              <Photo file={photo} size="thumbnail" />
              <CornerTick isChecked={chosenIds.includes(photo.id)} />
            </Tile>
          </Touchable>
        ))}
      </View>
      {photos.length > shown && (
        <Button label={t`Show more`} tone="link" onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
