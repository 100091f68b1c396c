import { t } from "@lingui/core/macro";
import type { PhotoCategory } from "@restoration/core/attachments/attachment";
import type { ComponentKey } from "@restoration/core/projects/budgetTemplates";
import type { ProjectStatus } from "@restoration/core/projects/project";
import type { PartStatus } from "@restoration/core/projects/purchases";
import type { TaskStatus } from "@restoration/core/projects/task";

export const projectStatusLabel = (status: ProjectStatus): string =>
  ({ planning: t`Planning`, active: t`Active`, paused: t`Paused`, done: t`Done` })[status];

export const taskStatusLabel = (status: TaskStatus): string =>
  ({ todo: t`To do`, doing: t`Doing`, done: t`Done` })[status];

export const partStatusLabel = (status: PartStatus): string =>
  ({ needed: t`Needed`, ordered: t`Ordered`, received: t`Received` })[status];

export const categoryLabel = (category: PhotoCategory): string =>
  ({ before: t`Before`, after: t`After`, final: t`Final`, reference: t`Reference` })[category];

export const componentNames = (): Record<ComponentKey, string> => ({
  body: t`Body`,
  paint: t`Paint`,
  engine: t`Engine`,
  drivetrain: t`Drivetrain`,
  brakesAndSuspension: t`Brakes and suspension`,
  interior: t`Interior`,
  electrical: t`Electrical`,
  frame: t`Frame`,
  wheelsAndBrakes: t`Wheels and brakes`,
  hull: t`Hull`,
  deck: t`Deck`,
  varnishAndPaint: t`Varnish and paint`,
  hardware: t`Hardware`,
  upholstery: t`Upholstery`,
  airframe: t`Airframe`,
  covering: t`Covering`,
  propeller: t`Propeller`,
  instruments: t`Instruments`,
  sheetMetal: t`Sheet metal`,
  hydraulics: t`Hydraulics`,
  tyres: t`Tires`,
  tubingAndLugs: t`Tubing and lugs`,
  wheels: t`Wheels`,
  materials: t`Materials`,
  finish: t`Finish`,
  labour: t`Labor`,
  other: t`Other`,
});
