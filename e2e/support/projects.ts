import { projectOps } from "../../core/testing/projects";
import { seedAsset } from "./samples";

export async function seedProject(owner, more = (_project, _engine) => []) {
  const ops = projectOps(await seedAsset(owner, { name: "Roadster", vin: "875001" }));
  await owner.seed([[...ops, ...more(ops[0], ops[1])]]);
  return ops[0];
}

export async function openProject(app, user, tab?) {
  await app.signIn(user);
  await app.tab("Projects");
  await app.open("Rebuild");
  if (tab) await app.tab(tab);
}
