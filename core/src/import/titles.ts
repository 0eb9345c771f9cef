import { keyOf, remembering, vocabulary } from './cells/words';
import type { Field } from './layout';

/** What a title says. Some become a field only beside the sheet's other titles: "Name" may be a first or a last name. */
export type Meaning = Exclude<Field, `grid${string}`> | 'name' | 'promotedOn' | 'paid' | 'paidBy';

const TITLES: Partial<Record<Meaning, string>> = {
  name: 'name, names, nome, nomes, nombre, nombres, namen, nom, noms',
  fullName: `full name, person, student, students, member, members, athlete, pupil, participant, attendee, customer, client,
    who, card name, cardholder name, child, judoka, karateka, display name, contact name, first and last name, first name last name,
    name and surname, last first, last name first name, surname first name, nome completo, aluno, aluna, alunos, atleta,
    socio, socios, praticante, cliente, nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre,
    apellido y nombre, apellidos nombre, alumno, alumna, alumnos, estudiante, miembro, vollstandiger name,
    vor und nachname, name vorname, nachname vorname, mitglied, mitglieder, schuler, teilnehmer, nom complet,
    nom et prenom, nom prenom, prenom nom, prenom et nom, eleve, eleves, adherent, adherents, membre, licencie`,
  paidBy: 'payer, paid by, counterparty, pagador, zahler, auftraggeber, payeur',
  firstName: `first name, first names, first, fname, given name, forename, forenames, primeiro nome, nome proprio,
    nombre de pila, primer nombre, vorname, prenom, prenoms`,
  lastName: `last name, last, lname, surname, family name, sobrenome, apelido, ultimo nome, apellido, apellidos,
    primer apellido, apellido 1, 1 apellido, apellido paterno, nachname, familienname, zuname, nom de famille, nom de naissance`,
  secondLastName: 'second surname, segundo apellido, apellido 2, 2 apellido, apellido materno',
  birthDate: `birth date, date of birth, dob, born, born on, birthday, birth, bday, nascimento, data de nascimento,
    data nasc, nasc, aniversario, nacimiento, fecha de nacimiento, fecha nac, f nac, f nacimiento, cumpleanos, geburtsdatum,
    geburtstag, geboren, geboren am, geb, geb datum, date de naissance, naissance, ne le, nee le, ddn, anniversaire`,
  contact: `contact, contact details, contact info, contact number, contato, contacto, kontakt, coordonnees,
    adresse de messagerie`,
  groups: `group, groups, team, squad, labels, tags, category, categories, group membership, age group, grupo, grupos, turma,
    turmas, equipe, equipe turma, categoria, categorias, marcadores, etiquetas, gruppe, gruppen, trainingsgruppe, kategorie, kategorien, groupe,
    groupes, categorie, libelles`,
  programme: `programme, program, programs, discipline, style, art, martial art, sport, programa, modalidade, modalidad,
    disciplina, programm, sportart, disziplin`,
  belt: `belt, belts, rank, ranks, grade, level, belt colour, belt color, belt rank, belt level, current belt, current rank,
    current grade, new belt, new rank, to belt, to rank, promoted to, new grade, belt awarded,
    nova graduacao, nuevo cinturon, nuevo grado, neuer gurtel, neuer grad, nouvelle ceinture, nouveau grade, kyu, faixa, faixa atual, nova faixa, graduacao,
    cinturao, cinto, cinturon, grado, rango, gurtel, guertel, gurt, gurtfarbe, gurtelfarbe, graduierung, grad, ceinture, corda`,
  stripes: 'stripes, stripe, tabs, tips, degrees, grau, graus, listras, rayas, franjas, grados, streifen, barrettes',
  beltSince: `belt since, rank since, belt date, rank date, last promotion, last promoted, last promotion date, last grading,
    last graded, faixa desde, data da faixa, ultima graduacao, cinturon desde, ultimo examen, gurtel seit, gurt seit,
    letzte prufung, ceinture depuis, dernier passage`,
  promotedOn: `promoted on, promoted, promotion date, date promoted, date of promotion, grading date, graded, graded on,
    awarded, awarded on, date awarded, exam date, data de graduacao, graduado em, fecha de examen,
    fecha de graduacion, fecha de ascenso, prufungsdatum, prufung am, date de passage, date de promotion, date dobtention`,
  classesSoFar: `classes so far, classes at belt, classes at rank, classes, classes attended, class count, total classes, att total,
    classes since promotion, sessions, lessons, attendances, aulas, aulas na faixa, presencas, clases, asistencias,
    einheiten, trainingseinheiten, trainings, seances, nombre de cours`,
  joinedOn: `joined, joined on, join date, date joined, joining date, member since, since, start date, start, started, begin date,
    signup date, signed up, enrolled, enrolment date, enrollment date, registered, registration date, inicio,
    data de inicio, data de entrada, entrada, data de matricula, data de inscricao, inscricao, desde,
    alta, fecha de alta, ingreso, fecha de ingreso, fecha de inicio, fecha de inscripcion, eintritt, eintrittsdatum,
    beitritt, beitrittsdatum, mitglied seit, seit, inscription, date dinscription, inscrit le, adhesion, date dadhesion,
    membre depuis`,
  status: `status, membership status, active, situacao, estado, ativo, activo, situacion, estatus, aktiv, mitgliedsstatus,
    statut, etat, actif, aktiv passiv, active inactive`,
  left: 'left, inactive, archived, inativo, inactivo, baja, inaktiv, ausgetreten, inactif',
  passed: 'passed, pass, pass fail, aprovado, aprobado, apto, bestanden, admis',
  notes: `notes, note, comments, comment, remarks, memo, description, reference, notas, nota, observacoes, observacao, obs, anotacoes,
    descricao, observaciones, comentarios, concepto, notizen, notiz, bemerkung, bemerkungen, anmerkung, anmerkungen,
    kommentar, verwendungszweck, remarques, remarque, commentaire, commentaires, observations, libelle`,
  leftOn: `left on, date left, leaving date, cancellation date, cancel date, data de saida, fecha de baja, austritt, austrittsdatum, date de depart,
    date de sortie`,
  plan: 'fee plan, plano de mensalidade, plan de cuotas, beitragsmodell, formule de cotisation',
  ownPrice: 'own price, preco proprio, precio propio, eigener preis, prix personnel',
  priceReason: 'price reason, motivo do preco, motivo del precio, preisgrund, motif du prix',
  feesPaused: 'fees paused, mensalidade em pausa, cuotas en pausa, beitrag pausiert, cotisation en pause',
  payerName: 'family payer, responsavel financeiro, pagador familiar, beitragszahler, payeur de la famille',
  payerContact: 'family contact, contato da familia, contacto familiar, kontakt der familie, contact de la famille',
  // Only Rollbook's own title. Health data from elsewhere comes in when the user chooses it.
  alert: 'must see note, alerta na chamada, aviso al pasar lista, wichtiger hinweis, a signaler',
  studentId: 'student id, id do aluno, id del alumno, schuler id, identifiant eleve',
  visitor: 'visitor, guest, drop in, visitante, invitado, gast, visiteur, invite',
  date: `date, day, when, date time, date and time, timestamp, class date, session date, attendance date, visit date,
    check in, check in date, checked in at, data, dia, data da aula, data hora, data e hora, fecha, fecha y hora, datum,
    tag, jour, date et heure`,
  time: `time, start time, class time, check in time, starts, hora, horario, hora de inicio, uhrzeit, zeit, beginn, heure,
    horaire, debut`,
  endDate: 'end date, data de termino, fecha de fin, enddatum, date de fin',
  endTime: 'end time, end, ends, fim, hora de fin, fin, ende, heure de fin',
  title: `class, class name, session, session name, event, lesson, course, activity, training, aula, treino, clase, sesion,
    actividad, kurs, einheit, cours, seance`,
  kind: 'kind, class type, session type, tipo de aula, tipo de sesion, terminart, type de seance',
  location: 'location, venue, place, room, local, lugar, sala, ubicacion, ort, halle, lieu, salle',
  taughtBy: 'taught by, ministrada por, impartida por, geleitet von, enseigne par',
  year: 'year, season, ano, temporada, jahr, saison, annee',
  attended: `attended, att, attendance, attendance status, present, checked in, presente, presenca, compareceu, asistio,
    asistencia, anwesend, anwesenheit, teilgenommen, presence`,
  cancelled: `cancelled, canceled, no show, absent, late cancel, cancelado, ausente, falta, storniert, abgesagt, abwesend,
    annule, refunded, amount refunded, refunded amount`,
  paidOn: `paid on, paid at, date paid, paid date, payment date, date of payment, transaction date, charge date,
    date received, received on, pago em, data de pagamento, data pgto, data pagto, fecha de pago,
    pagado el, bezahlt am, zahlungsdatum, zahldatum, buchungstag, buchungsdatum, paye le, date de paiement,
    date de reglement`,
  amount: `amount, amount paid, paid amount, payment amount, amount received, gross, sum, total, total paid, value, valor,
    valor pago, montante, quantia, importe, monto, cantidad, betrag, summe, montant, somme`,
  fee: 'fee, fees, monthly fee, dues, price, rate, mensalidade, quota, cuota, mensualidad, beitrag, monatsbeitrag, cotisation, tarif',
  paid: 'paid, payment, pago, pagamento, pagado, bezahlt, zahlung, paye, paiement, reglement',
  currency: 'currency, moeda, moneda, divisa, wahrung, devise',
  method: `method, payment method, method of payment, payment type, paid with, paid via, how paid, mode, payment mode, tender,
    metodo, forma, forma de pagamento, forma pgto, forma pagto,
    meio de pagamento, metodo de pagamento, forma de pago, metodo de pago, medio de pago,
    zahlungsart, zahlart, zahlungsweise, zahlungsmethode, methode, moyen de paiement, mode de paiement, mode de reglement`,
  periodMonth: `for month, month, period, month covered, covers, mes, mes de referencia, competencia, periodo, monat,
    fur monat, zeitraum, beitragsmonat, mois, periode`,
  category: `payment category, income category, categoria do pagamento, categoria de pago, zahlungskategorie,
    categorie de paiement`,
  months: 'months covered, number of months, numero de meses, anzahl monate, nombre de mois',
  refundedOn: `refund of payment on, data do pagamento reembolsado, fecha del pago reembolsado, tag der erstatteten
    zahlung, date du paiement rembourse`,
  refundedAmount: `refund of payment of, valor do pagamento reembolsado, importe del pago reembolsado, betrag der
    erstatteten zahlung, montant du paiement rembourse`,
  paidAsVisitor: 'paid as a visitor, pago como visitante, pagado como visitante, als gast bezahlt, paye comme visiteur',
  paymentStatus:
    'payment status, transaction status, result, resultado, ergebnis, resultat, zahlungsstatus, estado del pago, statut du paiement',
  isStart: 'starting belt, faixa inicial, cinturon inicial, anfangsgurtel, ceinture de depart',
};
const listed = vocabulary(TITLES, /\b(?:of|the|d[aeo]s?|del|der|du)\b/g);

/** "Student's first name", "Nome do aluno" and "Which class?" say no more than their other words. */
const WHOSE =
  /\b(?:what is|which|your|(?:student|member|athlete|child|customer|client|participant|pupil)s?|alun[oa]|alumn[oa]|atleta|soci[oa]|l?eleve|l?adherent|licencie|l?enfant|kindes|mitglieds?|teilnehmers?)\b/g;
/** A unit or a format in brackets, as in "Amount (£)", and the other gender's ending, as in "Alumno/a". */
const TRIMMINGS = /[([][^()[\]]*[)\]]|[€£$]|\b(?:EUR|GBP|USD|BRL|CHF)\b|[/*:·]-?(?:as?|e|in|innen)\b/g;
const CONTACT =
  /\b(?:e ?mail\w*|mail|\w*phone|mobile?|cell|tel|tlf|telefon\w*|telemovel|fone|cel|celular|movil|correo|whatsapp|handy\w*|mobil\w+|portable|courriel)\b/;
const NOT_CONTACT =
  /\b(?:label|type|typ|tipo|name|nom|nombre|nome|fax|opt|consent|status|verified|assistants?|company|doctors?|gp|medic\w*|emergenc\w*|notfall\w*|urgence|ice)\b/;

export const meaningOf = remembering((title): Meaning | undefined => {
  const key = keyOf(title.slice(0, 100).replace(TRIMMINGS, ' '));
  if (!key) return undefined;
  const meaning = listed(key) ?? listed(key.replace(WHOSE, ''));
  const isElse = NOT_CONTACT.test(keyOf(title));
  if (meaning === 'notes' && /medic|health|allerg|saude|salud|gesundheit|sante/.test(keyOf(title))) return undefined;
  return meaning ?? (CONTACT.test(key) && !isElse && !title.includes('@') ? 'contact' : undefined);
});

/** What is due, past or about something else, whatever other words its title has. */
const NO_HINT =
  /\b(?:next|proxim|nachst|prochain|due|venc|fallig|echeance|expir|renew|valid|until|through|previous|old\b|from|anterior|bisher|ancien|balance|saldo|solde|owe|refund|discount|tax|licen[cs]|insur|medic|certific|parent|guardian|respons|tutor|emergenc|trial|waiver|consent)/;
const LATEST = /\b(?:last|latest|ultim|letzt|dernier)/;
const OF_BELT = /belt|rank|achiev|award|\bgrad|promot|exam|\btest|kyu|kup|faixa|cintur|gurt|pruf|ceinture|passage/;

/** Words that hint at a meaning in a title that is not listed. The first that the column's cells bear out is taken. */
const HINTS: [Meaning, RegExp][] = [
  ['birthDate', /birth|\bdob\b|\bnasc|\bnac|\bgeb\b|geburt|geboren|naiss/],
  ['promotedOn', OF_BELT],
  ['paidOn', /\bpa(?:id|y|g|ie)|cobro|zahl|buchung|eingang|reglement|encaiss|commande|\border|transac|recei?[vb]/],
  ['leftOn', /leav|\bleft|saida|desliga|\bbaja|austritt|kundig|depart|sortie/],
  [
    'joinedOn',
    /join|started|first|enrol|sign(?:ed)? ?up|matricul|inscri|cadastro|ingres|eintritt|beitritt|aufnahme|adhesion|since|inicio|desde|seit|depuis/,
  ],
  [
    'date',
    /check|sign(?:ed)? ?in|class|session|attend|aula|treino|clase|training|seance|stamp|carimbo|temporal|stempel|horodat/,
  ],
  ['attended', /attend|show|presen|compare|asist|anwesen|teil/],
  ['passed', /result|outcome|calific|ergebnis|decision/],
  ['time', /\btime in\b|arriv|check ?in|chegada|llegada|ankunft/],
  ['stripes', /stripe|\bgraus?\b|streifen|barrette/],
  ['belt', new RegExp(`${OF_BELT.source}|niveau|nivel|stufe|^(?:to|para|nach)$`)],
  ['method', /\bpa(?:id|y|g|ie)|\btype|\btipo|\bart\b|via|zahl|cobro|reglement/],
  [
    'amount',
    /amount|\bamt\b|money in|paid in|credit|income|valor|entrada|importe|ingreso|betrag|einnahme|haben|montant|recette/,
  ],
  ['fee', /\bfee|\bsubs\b|tuition|mensal|mensual|cuota|beitrag|cotis/],
  ['periodMonth', /month|\bf[ou]r\b|\bmes\b|\bref|monat|mois|period/],
];

/** Whether a column is about something else than its cells suggest, as a due date or a balance is. */
export const isAside = (title: string): boolean => NO_HINT.test(keyOf(title)) || LATEST.test(keyOf(title));

export function hintsIn(title: string): Meaning[] {
  const key = keyOf(title.slice(0, 100));
  if (NO_HINT.test(key)) return [];
  if (LATEST.test(key)) return OF_BELT.test(key) ? ['beltSince', 'belt'] : [];
  return HINTS.flatMap(([meaning, words]) => (words.test(key) ? meaning : []));
}

/** "New belt" beside "Current belt", and "Paid" beside "Amount", say what came of it. */
export const isOutcome = (title: string): boolean =>
  /\b(?:new|to|awarded|achieved|nova|nuevo|neuer|nouvelle|nouveau|obtenue?|obtenido|opta|for|angestrebter|erreichter|paid|received|pago|pagado|bezahlt|paye|regle)\b/.test(
    keyOf(title),
  );

/** The belt in a title such as "Blue belt date", over the days on which it was given. */
export const beltInTitle = (title: string): string =>
  title.replace(/^(?:date(?: of)?|data|fecha|datum) |[ (]+(?:date|datum|data|fecha|on|since|am)\)?$/i, '').trim();

/** Whether a column of whole names says that the last name comes first. */
export const isLastNameFirst = (title: string): boolean =>
  /^(?:last(?: name)?|surname|(?:nach)?name|nom(?: et)?|apellidos?(?: y)?) (?:first|vorname|prenom|nombre)/.test(
    keyOf(title),
  );
