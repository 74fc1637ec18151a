export interface Job {
  complaint: string;
  labor: string;
  laborPrice: number;
  skus: string[];
}

export const OIL_CHANGE: Job = {
  complaint: 'Cambio de aceite',
  labor: 'Cambio de aceite y filtro',
  laborPrice: 15_000,
  skus: ['ACE-20W50', 'FIL-ACE'],
};

export const JOBS: Job[] = [
  OIL_CHANGE,
  {
    complaint: 'Mantenimiento general',
    labor: 'Sincronización y ajuste',
    laborPrice: 90_000,
    skus: ['FIL-AIRE', 'BUJ-C7'],
  },
  {
    complaint: 'Chilla el freno delantero',
    labor: 'Cambio de pastillas',
    laborPrice: 20_000,
    skus: ['PAS-DEL'],
  },
  {
    complaint: 'Le suena la cadena',
    labor: 'Cambio del kit de arrastre',
    laborPrice: 35_000,
    skus: ['KIT-428'],
  },
  {
    complaint: 'El embrague está muy duro',
    labor: 'Cambio de guaya',
    laborPrice: 12_000,
    skus: ['GUA-EMB'],
  },
  {
    complaint: 'No prende en las mañanas',
    labor: 'Revisión eléctrica',
    laborPrice: 45_000,
    skus: [],
  },
];
