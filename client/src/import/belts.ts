import { isDerivedId } from '@rollbook/core/ids';
import { dyesOf, meaningOf, meaningOfRank, meanTheSame, withNewRanks } from '@rollbook/core/import/matching/belt-names';
import { CREATE, LEAVE_OUT } from '@rollbook/core/import/matching/questions';
import { remembered } from '@rollbook/core/lists';
import { RuleError, withLimit } from '@rollbook/core/problems';
import { foldText } from '@rollbook/core/students/names';
import { MOST_STRIPES } from '@rollbook/core/tables/club';
import type { Programme, Rank } from '@rollbook/core/tables/tables';
import { firstProgrammeOf } from '../belts/programmes';
import type { Draft } from './draft';
import { type NamedRows, requireFewWords } from './named-rows';

const USUAL_STRIPES = 4;

interface BeltWords {
  row: number;
  programme?: string | null;
  belt: string;
  stripes?: number | null;
}

/** Matches a file's belts to the club's ranks, and makes those that it lacks. */
export class Belts {
  private readonly byId: Map<string, Rank>;
  private readonly named = new Map<string, Rank[]>();
  private readonly made = new Map<string, Rank>();
  private readonly programmeOfMade = new Map<Rank, Programme>();
  private readonly mostStripes = new Map<Rank, number>();
  private readonly usualProgramme: Programme;

  constructor(
    private readonly draft: Draft,
    private readonly programmes: NamedRows<'programmes'>,
    private readonly ranks: readonly Rank[],
  ) {
    this.byId = new Map(ranks.map((rank) => [rank.id, rank]));
    this.usualProgramme = programmes.all[0] ?? firstProgrammeOf(draft.club);
  }

  rank(id: string): Rank | undefined {
    return this.byId.get(id);
  }

  /** Null for a belt that the user leaves out. `follows` tells apart belts of one name in several programmes. */
  find(words: BeltWords, follows: (programmeId: string) => boolean): Rank | null {
    const programme = words.programme ? this.programmes.find(words.programme, words.row) : null;
    const ladder = programme ? this.ranks.filter(({ programmeId }) => programmeId === programme.id) : this.ranks;
    const name = foldText(words.belt);
    const key = `${programme?.id ?? ''}|${name}`;
    const named = remembered(this.named, key, () => {
      requireFewWords(this.named.size - this.ranks.length);
      return ladder.filter((rank) => foldText(rank.name) === name);
    });
    const sure = named.length === 1 ? named[0] : named.find(({ programmeId }) => follows(programmeId));
    const rank = sure ?? this.ask(words, key, programme, ladder, named[0]);
    // The club set its own ranks' limits; an import's are only what its file needed.
    const limit = rank && !isDerivedId(rank.id) ? rank.maxStripes : MOST_STRIPES;
    if (rank && (words.stripes ?? 0) > limit) throw new RuleError(withLimit('stripesOverLimit', limit));
    return rank;
  }

  use(rank: Rank, stripes: number): void {
    this.byId.set(rank.id, rank);
    this.mostStripes.set(rank, Math.max(stripes, this.mostStripes.get(rank) ?? 0));
    const programme = this.programmeOfMade.get(rank);
    if (programme) this.programmes.use(programme);
  }

  /** Gives the new ranks their places and their room for stripes. */
  finish(): void {
    const used = [...this.mostStripes.keys()];
    for (const programmeId of new Set(used.map((rank) => rank.programmeId))) {
      const isHere = (rank: Rank): boolean => rank.programmeId === programmeId;
      const added = used.filter((rank) => isHere(rank) && this.programmeOfMade.has(rank));
      const ladder = withNewRanks(this.ranks.filter(isHere), added);
      const hasStripes = ladder.some((rank) => rank.maxStripes > 0 || !!this.mostStripes.get(rank));
      for (const [order, rank] of ladder.entries()) {
        const needed = this.mostStripes.get(rank) ?? 0;
        const maxStripes = Math.max(needed, hasStripes ? USUAL_STRIPES : 0);
        if (added.includes(rank)) this.draft.add('ranks', { ...rank, order, maxStripes });
        else {
          if (needed > rank.maxStripes) this.draft.patch('ranks', { id: rank.id, maxStripes });
          if (added.length > 0 && order !== rank.order) this.draft.patch('ranks', { id: rank.id, order });
        }
        this.byId.set(rank.id, { ...rank, order });
      }
      this.draft.summary.adds.ranks += added.length;
    }
  }

  private ask(
    { belt, row }: BeltWords,
    key: string,
    programme: Programme | null,
    ladder: readonly Rank[],
    named?: Rank,
  ): Rank | null {
    const answer = this.draft.questions.ask(
      { kind: 'belt', key, text: belt, detail: programme?.name ?? null, row },
      () => {
        const meaning = meaningOf(belt);
        const alike = ladder.filter((rank) => meanTheSame(meaning, meaningOfRank(rank)));
        return {
          answer: (named ?? alike.find(({ retired }) => !retired) ?? alike[0])?.id ?? CREATE,
          options: ladder.map(({ id, name, programmeId }) => ({ id, name, detail: this.programmeName(programmeId) })),
        };
      },
      (id) => this.ranks.some((rank) => rank.id === id),
    );
    if (answer === LEAVE_OUT) return null;
    if (answer !== CREATE) return this.ranks.find(({ id }) => id === answer) ?? null;
    return remembered(this.made, key, () => this.make(belt, programme ?? this.usualProgramme));
  }

  /** "Azul" and "Blue belt" in one file make one rank. */
  private make(name: string, programme: Programme): Rank {
    const meaning = meaningOf(name);
    const id = this.draft.idFor('rank', programme.id, meaning.colors.join(), meaning.grade, meaning.otherWords);
    const same = [...this.ranks, ...this.made.values()].find(
      (rank) => rank.id === id || (rank.programmeId === programme.id && foldText(rank.name) === foldText(name)),
    );
    if (same) return same;
    const rank = this.draft.checked('ranks', { id, programmeId: programme.id, name, ...dyesOf(meaning) });
    this.programmeOfMade.set(rank, programme);
    return rank;
  }

  private programmeName(id: string): string | null {
    const programmes = this.programmes.all.filter((each) => this.ranks.some((rank) => rank.programmeId === each.id));
    return programmes.length > 1 ? (programmes.find((each) => each.id === id)?.name ?? null) : null;
  }
}
