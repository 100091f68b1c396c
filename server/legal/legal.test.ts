import { expect, test } from "vitest";
import { readSettings } from "../settings";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const withOwnTerms = useTestServer({ env: { TERMS_URL: "https://example.com/conditions-générales" } });
const get = ({ url }, path) => fetch(url + path, { redirect: "manual" });

test.each([
  ["/privacy", "<h1>Privacy policy</h1>"],
  ["/terms", "<h1>Terms of use</h1>"],
])("%s can be read without an account", async (path, heading) => {
  const response = await get(server, path);
  expect(response.headers.get("content-type")).toBe("text/html; charset=utf-8");
  expect(await response.text()).toContain(heading);
});

test("a setting replaces one page and leaves the other", async () => {
  const terms = await get(withOwnTerms, "/terms");
  expect([terms.status, terms.headers.get("location")]).toEqual([
    302,
    "https://example.com/conditions-g%C3%A9n%C3%A9rales",
  ]);
  expect((await get(withOwnTerms, "/privacy")).status).toBe(200);
});

test("a replacement must be an HTTPS address", () =>
  expect(() => readSettings({ PRIVACY_URL: "example.com/privacy" }, true)).toThrow(
    "PRIVACY_URL: must be a URL",
  ));
