import type { PaymentCategory, PaymentMethod } from '../../tables/payments';
import type { SessionKind } from '../../tables/sessions';
import { keyOf, remembering, vocabulary } from './words';

export type YesOrNo = 'yes' | 'no';

const YES =
  'yes, y, true, 1, x, ×, ok, ✓, ✔, ✅, ☑, √, •, ●, sim, si, s, ja, j, oui, verdadeiro, verdadero, wahr, vrai';
const NO = 'no, n, false, 0, ✗, ✘, ❌, ☐, nao, nein, non, falso, falsch, faux';
const CANCELLED = 'cancelled, canceled, cancelado, cancelada, anulado, storniert, annule, annulee';

export const readFlag = vocabulary<YesOrNo>({ yes: YES, no: NO });

/** A no may come with a reason, as in "Pending submission", or deny a yes. A yes must be the whole text. */
function outcomes(lists: Record<YesOrNo, string>): (text: string) => YesOrNo | undefined {
  const read = vocabulary(lists);
  return remembering((text) => {
    const [first = '', ...rest] = keyOf(text).split(' ');
    const hasReason = first.length > 3 && read(first) === 'no' && !rest.some((word) => read(word) === 'yes');
    const isDenied = /^(?:not?|nao|nicht|non|pas)$/.test(first) && read(rest.join(' ')) === 'yes';
    return read(text) ?? (hasReason || isDenied ? 'no' : undefined);
  });
}

export const readAttended = outcomes({
  yes: `${YES}, p, l, present, attended, here, late, checked in, signed in, completed, presente, compareceu, asistio,
    asiste, tarde, atrasado, anwesend, teilgenommen, da, verspatet, en retard`,
  no: `${NO}, ${CANCELLED}, a, e, f, absent, no show, missed, not attended, did not attend, excused, sick, ill, injured,
    holiday, hol, away, booked, reserved, registered, enrolled, rsvp, pending, waitlist, waitlisted, late cancel,
    late cancelled, late canceled, early cancel, ausente, falta, fj, faltou, falto, justificado, no asistio, reservado,
    inscrito, abwesend, entschuldigt, unentschuldigt, k, u, gefehlt, fehlt, krank, urlaub, abgesagt, gebucht, angemeldet,
    absente, abs, exc, excuse, excusee, malade, reserve, inscrit`,
});

/** A grid's cell. A 2 is two classes that day, a stroke is a register's tick, and ü is the tick of the Wingdings font. */
export const readMark = (text: string): YesOrNo | undefined =>
  /^(?:[1-4](?:[.,]0+)?|[/*+ü])$/.test(text) ? 'yes' : /^(?:0[.,]0+|û)$/.test(text) ? 'no' : readAttended(text);

export const readPaid = outcomes({
  yes: `${YES}, p, pd, paid, paid in full, succeeded, success, successful, complete, completed, settled, approved,
    received, cleared, confirmed, processed, captured, paid out, pago, paga, pagou, pg, quitado, recebido, recebida, confirmado, confirmada, aprovado, pagado,
    pagada, cobrado, completado, bezahlt, bez, beglichen, erfolgreich, eingegangen, valide, paye, payee, regle, encaisse, recu`,
  no: `${NO}, ${CANCELLED}, failed, failure, declined, rejected, error, refunded, refund, reversed, returned, bounced,
    charged back, chargeback, disputed, void, voided, pending, scheduled, unpaid, not paid, due, overdue, past due, owes,
    owing, open, outstanding, waived, free, exempt, falhou, recusado, estornado, reembolsado, pendente, em aberto,
    atrasado, vencido, isento, aguardando, devendo, deve, bolsista, trancado, fallido, rechazado, devuelto, pendiente, impagado, debe, exento, baja, fehlgeschlagen,
    abgelehnt, erstattet, rucklastschrift, offen, ausstehend, unbezahlt, befreit, echec, echoue, refuse, rejete,
    rembourse, en attente, impaye`,
});

export const readPassed = outcomes({
  yes: `${YES}, p, pass, passed, promoted, merit, distinction, aprovado, aprovada, aprobado, aprobada, apto, apta, bestanden,
    admis, admise, recu, reussi`,
  no: `${NO}, ${CANCELLED}, f, fail, failed, not passed, absent, pending, deferred, no change, retest, reprovado, reprovada, suspenso, no apto,
    no apta, nicht bestanden, durchgefallen, ajourne, ajournee, refuse, echec`,
});

export const readStatus = vocabulary<'active' | 'archived'>({
  active: `${YES}, active, current, member, student, active member, enrolled, trial, frozen, paused, on hold, hold,
    ativo, ativa, trancado, activo, activa, alta, aktiv, mitglied, actif, membre`,
  archived: `${NO}, ${CANCELLED}, archived, inactive, not active, former, former member, former student, ex member, past,
    past member, left, quit, dropped, alumni, expired, lapsed, terminated, ended, deceased, inativo, inativa, arquivado,
    desistente, ex aluno, inactivo, inactiva, archivado, baja, de baja, ex alumno, inaktiv, passiv, archiviert,
    ausgetreten, gekundigt, ehemalig, inactif, archive, ancien, ancien membre, resilie, parti, radie`,
});

export const readSessionKind = vocabulary<SessionKind>({
  training: 'training, class, treino, aula, entrenamiento, clase, entrainement, cours',
  seminar: 'seminar, workshop, seminario, lehrgang, stage',
  competition: 'competition, tournament, competicao, campeonato, competicion, torneo, wettkampf, turnier, tournoi',
  other: 'other, outro, otro, sonstiges, autre',
});

const METHODS: [PaymentMethod, RegExp][] = [
  [
    'transfer',
    /transfer|ueberweisung|uberweisung|virement|lastschrift|dauerauftrag|prelevement|domicilia|direct debit|standing order|faster payment|debito (direto|automatico)|\b(s o|dd|pix|ted|sepa|ach|bacs|eft|wire|iban|bizum|mb ?way|gocardless|zelle|deposito)\b|^ban(k|co|que)$/,
  ],
  ['card', /card|cartao|tarjeta|karte|carte|visa|amex|maestro|\b(credito?|debito?|cc|cb|ec|stripe|sumup|square|pos)\b/],
  ['cash', /\b(cash|dinheiro|numerario|efectivo|efetivo|contado|metalico|bar|bargeld|barzahlung|especes?|liquide)\b/],
];

/** Banks and tills add to the word ("Visa 4242"), so it is looked for within the text. */
export const readMethod = remembering(
  (text): PaymentMethod => METHODS.find(([, words]) => words.test(keyOf(text)))?.[0] ?? 'other',
);

// "Grading fee" is a grading, so fees come after the others.
const CATEGORIES: [PaymentCategory, RegExp][] = [
  ['seminar', /seminai?r|workshop|lehrgang|\b(stage|camp|estagio|cursillo)\b/],
  ['grading', /grading|\bexam|belt test|graduac|prufung|pruefung|passage de/],
  [
    'equipment',
    /equip[ea]?ment|equipamiento|equipacion|material|materiel|ausrustung|ausruestung|uniform|kimono|merch|\b(gi|kit|gear|shop|loja|tienda|boutique)\b/,
  ],
  [
    'fees',
    /membership|tuition|subscription|mensalidade|mensualidad|[cq]uota|beitrag|cotisation|abonnement|\b(fees?|dues|drop in)\b/,
  ],
  ['other', /^(others?|misc\w*|outr[oa]s?|otr[oa]s?|sonstiges?|autres?|divers)$/],
];

export const readCategory = remembering(
  (text): PaymentCategory | undefined => CATEGORIES.find(([, words]) => words.test(keyOf(text)))?.[0],
);
