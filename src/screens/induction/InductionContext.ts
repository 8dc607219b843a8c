import type { InductionAnswers } from '../../services/induction/inductionAnswers';
import type { InductionDraft } from '../../services/induction/inductionDrafts';
import type { UnsentInduction } from '../../services/induction/unsentInduction';
import type { Site } from '../../services/sites/siteQueries';
import { createRequiredContext } from '../../utils/createRequiredContext';

interface Induction {
  site: Site;
  draft: InductionDraft;
  answers: InductionAnswers;
  refusal: UnsentInduction['refusal'];
}

export const [InductionContext, useInduction] =
  createRequiredContext<Induction>('InductionContext');
