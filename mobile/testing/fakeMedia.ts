// Stand-ins for the modules that pick, resize, print and share. Each leaves its copy in the cache, as the real one does.
import { Platform } from "react-native";
import sharp from "sharp";
import { disk, File } from "./fakeFileSystem";

const ANDROID_PICKER_LIMIT = 100;

export const media = {
  reset: () =>
    Object.assign(media, {
      /** The `{ name, bytes }` of each file that the user picks next. */
      picks: [],
      pickerFailure: null,
      mayUseCamera: true,
      shared: [],
      decodes: 0,
      unreleased: new Set(),
    }),
};

const inCache = (folder, bytes) => disk.write(`cache/${folder}/${crypto.randomUUID()}`, bytes);
const pickInto = (folder, picks = media.picks) => ({
  assets: picks.map(({ name, bytes }) => ({ uri: inCache(folder, bytes), name, fileName: name })),
});

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: media.mayUseCamera }),
  /** One photo for each opening, until the user cancels. */
  async launchCameraAsync() {
    const [shot] = media.picks.splice(0, 1);
    return shot ? pickInto("ImagePicker", [shot]) : { canceled: true, assets: null };
  },
  async launchImageLibraryAsync({ selectionLimit }) {
    if (media.pickerFailure) throw media.pickerFailure;
    if (Platform.OS === "android" && selectionLimit > ANDROID_PICKER_LIMIT) {
      const message = "Max items must be less or equals MediaStore.getPickImagesMaxLimit()";
      throw Object.assign(new Error(message), { code: "ERR_UNEXPECTED" });
    }
    return pickInto("ImagePicker");
  },
};

export const documentPicker = {
  getDocumentAsync: async ({ multiple }) => ({
    assets: pickInto("DocumentPicker").assets.slice(0, multiple ? undefined : 1),
  }),
};

/** A context and an image each hold a whole bitmap until they are released. */
function holdingBitmap(holder) {
  media.unreleased.add(holder);
  return Object.assign(holder, { release: () => media.unreleased.delete(holder) });
}

function manipulate(uri) {
  media.decodes++;
  let bitmap = sharp(new File(uri).path).rotate();
  // A phone does each step in its turn, where sharp would rotate first.
  let turn = 0;
  const context = holdingBitmap({
    resize: (size) => ((bitmap = bitmap.clone().resize(size)), context),
    rotate: (degrees) => ((turn = degrees), context),
    async renderAsync() {
      if (!media.unreleased.has(context)) throw new Error("The context has been released");
      const resized = await bitmap.png({ compressionLevel: 0 }).toBuffer();
      const { data, info } = await sharp(resized)
        .rotate(turn)
        .png({ compressionLevel: 0 })
        .toBuffer({ resolveWithObject: true });
      const size = { width: info.width, height: info.height };
      return holdingBitmap({
        ...size,
        // Like Android, sharp makes transparent parts black in a JPEG.
        saveAsync: async ({ format }) => ({
          ...size,
          uri: inCache("ImageManipulator", await sharp(data).toFormat(format).toBuffer()),
        }),
      });
    },
  });
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
};

function nitroImageOf(pixels) {
  const image = holdingBitmap({
    pixels,
    renderIntoAsync: async (other, left, top) =>
      nitroImageOf(
        await sharp(pixels)
          .composite([{ input: other.pixels, left, top }])
          .toBuffer(),
      ),
    async toEncodedImageDataAsync(format, quality) {
      const { buffer } = new Uint8Array(await sharp(pixels).toFormat(format, { quality }).toBuffer());
      return { buffer };
    },
    dispose: () => image.release(),
  });
  return image;
}

export const nitroImage = {
  Images: {
    loadFromFileAsync: async (uri) => nitroImageOf(await sharp(new File(uri).path).toBuffer()),
    /** Each part of the colour is from 0 to 1. */
    async createBlankImageAsync(width, height, hasAlpha, { r, g, b }) {
      const create = {
        width,
        height,
        channels: hasAlpha ? 4 : 3,
        background: { r: r * 255, g: g * 255, b: b * 255 },
      };
      return nitroImageOf(await sharp({ create }).png().toBuffer());
    },
  },
};

export const print = { printToFileAsync: async ({ html }) => ({ uri: inCache("Print", html) }) };

async function shareAsync(uri) {
  const file = new File(uri);
  media.shared.push({ name: file.name, bytes: await file.bytes() });
}

export const sharing = { shareAsync };
export const intentLauncher = { startActivityAsync: (_action, { data }) => shareAsync(data) };
