import { DEFAULT_SELF_CARE_IDEA, SELF_CARE_IDEAS } from '@/constants/selfCareIdeas';

const IDEAS_BY_CODE = new Map<string, string>(
  SELF_CARE_IDEAS.flatMap(({ codes, text }) => codes.map((code) => [code, text] as const)),
);

export function getSelfCareIdea(code: string): string {
  return IDEAS_BY_CODE.get(code) ?? DEFAULT_SELF_CARE_IDEA;
}
