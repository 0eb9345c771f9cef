import type { Random } from './random';

export interface Name {
  firstName: string;
  lastName: string;
}

// First names, then last names, of one part of the world.
const ORIGINS = [
  [
    'Aoife Cian Niamh Oisín Saoirse Rónán Ciara Darragh Éabha Fionn Orla Tadhg Méabh Conor',
    "O'Brien Byrne Kavanagh Doyle Gallagher Brennan Quinlan Walsh Keane O'Rourke Nolan Fahy",
  ],
  [
    'Oliver Grace Jack Hannah Tom Ruby Ben Ellie Sam Chloe Harry Freya Leo Megan',
    'Bennett Harper Whitlock Ellis Marsh Holloway Reed Ashby Thornton Webb Lloyd-Price Carter',
  ],
  [
    'João Inês Thiago Beatriz Caio Luana Rafael Marília Vinícius Letícia André Camila',
    'Araújo Gonçalves Teixeira Magalhães Barbosa Falcão Pires Simões Nogueira Brandão',
  ],
  [
    'Mateo Lucía Álvaro Sofía Iñaki Carmen Andrés Ximena Joaquín Paula Diego Noa',
    'Muñoz Ibáñez Herrera Sáez Domínguez Peña Ortega Quiroga Vidal Castaño',
  ],
  [
    'Chloé Théo Anaïs Loïc Élodie Hugo Maëlle Rémi Zoé Bastien',
    'Lefèvre Moreau Girard Chevalier Béranger Roux Marchand Dufresne',
  ],
  [
    'Jonas Lena Søren Åsa Björn Maren Lukas Femke Jürgen Sanne',
    'Krüger Lindqvist Sørensen Hoffmann Bäcker Visser Nyström Vogel',
  ],
  [
    'Łukasz Zofia Mikołaj Kasia Tomáš Eliška Luka Ivana Bence Réka',
    'Nowak Wójcik Mazur Kovačić Horváth Jurić Szabó Król',
  ],
  [
    'Chidi Amara Kwame Zainab Tunde Abena Sipho Nia Femi Imani',
    'Okafor Mensah Adeyemi Diallo Ndlovu Mwangi Boateng Eze',
  ],
  [
    'Priya Arjun Meera Rohan Ananya Imran Kavya Dev Sana Nikhil',
    'Nair Kapoor Iyer Chaudhry Menon Banerjee Desai Rahman',
  ],
  [
    'Omar Layla Emre Elif Yusuf Nour Çağla Karim Darya İlker',
    'Haddad Yılmaz Mansour Öztürk Farouk Şahin Karimi Nasser',
  ],
  ['Haruto Mei Minh Yuna Wei Linh Kenji Ji-woo Sora An', 'Tanaka Nguyễn Chen Park Morita Trần Zhou Hayashi'],
  [
    'Giulia Matteo Chiara Niccolò Elena Luca Ioana Ștefan',
    "Ferraro D'Angelo Bellini Moretti Russo Popescu Munteanu Conti",
  ],
].map((lists) => lists.map((names) => names.split(' ')) as [string[], string[]]);

const MIXED_ORIGIN = 0.12;

const IN_OTHER_SCRIPTS: readonly Name[] = [
  { firstName: 'Оксана', lastName: 'Мельник' },
  { firstName: '美咲', lastName: '高橋' },
  { firstName: 'ليلى', lastName: 'الخطيب' },
  { firstName: 'Νίκος', lastName: 'Σταυρίδης' },
  { firstName: '서준', lastName: '한' },
  { firstName: 'נועה', lastName: 'ברק' },
];

const UNDECOMPOSED: Record<string, string> = { ł: 'l', ø: 'o', ı: 'i' };

const asciiOf = (name: string): string =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z]/g, (letter) => UNDECOMPOSED[letter] ?? '');

/** Made-up people, no two of whom share a full name. */
export class Names {
  private readonly taken = new Set<string>();
  private readonly inOtherScripts = [...IN_OTHER_SCRIPTS];

  constructor(private readonly random: Random) {}

  next(): Name {
    const [firstNames, lastNames] = this.random.pick(ORIGINS);
    const [mixedFirstNames] = this.random.chance(MIXED_ORIGIN) ? this.random.pick(ORIGINS) : [firstNames];
    return this.claim(this.random.pick(mixedFirstNames), this.random.pick(lastNames)) ?? this.next();
  }

  /** Once those have run out, any name. */
  inAnotherScript(): Name {
    return this.inOtherScripts.shift() ?? this.next();
  }

  relativeOf({ lastName }: Name): Name {
    const [firstNames] = ORIGINS.find(([, lastNames]) => lastNames.includes(lastName)) ?? this.random.pick(ORIGINS);
    const free = firstNames.filter((firstName) => !this.taken.has(`${firstName} ${lastName}`));
    const firstName = this.random.pick(free.length > 0 ? free : this.random.pick(ORIGINS)[0]);
    return this.claim(firstName, lastName) ?? this.relativeOf({ firstName, lastName });
  }

  emailOf({ firstName, lastName }: Name): string {
    const parts = [firstName, lastName].map(asciiOf).filter(Boolean);
    return `${parts.join('.') || `member${this.random.integer(100, 999)}`}@example.com`;
  }

  private claim(firstName: string, lastName: string): Name | null {
    const fullName = `${firstName} ${lastName}`;
    if (this.taken.has(fullName)) return null;
    this.taken.add(fullName);
    return { firstName, lastName };
  }
}
