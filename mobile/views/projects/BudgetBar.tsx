import { t } from "@lingui/core/macro";
import { isOver, type Figures } from "@restoration/core/projects/budget";
import type { ReactElement } from "react";
import { ProgressBar } from "../../components/ProgressBar";

export const BudgetBar = ({ figures }: { figures: Figures }): ReactElement => (
  <ProgressBar
    label={t`Budget used`}
    share={figures.actual && figures.actual / figures.budgeted}
    colour={isOver(figures) ? "dangerText" : "accent"}
  />
);
