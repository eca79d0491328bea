/**
 * Specialties group the 95 codes of the French nomenclature of medical specialties (value set JDV_J01,
 * Agence du Numérique en Santé). Ids are stored in profiles, so an id is never renamed or removed.
 */
export interface Competence {
  id: string
  kind: 'specialty' | 'skill'
  en: string
  fr: string
  codes: string[]
  /** Other words that people search by. */
  also: string[]
}

function specialty(id: string, en: string, fr: string, numbers: number[], also = ''): Competence {
  const codes = numbers.map((number) => `SM${String(number).padStart(2, '0')}`)
  return { ...skill(id, en, fr, also), kind: 'specialty', codes }
}

function skill(id: string, en: string, fr: string, also = ''): Competence {
  return { id, kind: 'skill', en, fr, codes: [], also: also.split(' ').filter(Boolean) }
}

// biome-ignore format: one competence a line reads as a table
export const COMPETENCES: Competence[] = [
  specialty('allergology', 'Allergology', 'Allergologie', [57], 'allergy allergie allergist allergologue'),
  specialty('anaesthesia', 'Anaesthesia', 'Anesthésie-réanimation', [2, 76], 'anesthesia anesthésiste'),
  specialty('cardiology', 'Cardiology', 'Cardiologie', [4, 73, 79, 80, 81], 'cardiologist cardiologue heart cœur'),
  specialty('child-psychiatry', 'Child and adolescent psychiatry', 'Pédopsychiatrie', [43, 92], 'enfant'),
  specialty('dermatology', 'Dermatology', 'Dermatologie et vénéréologie', [15], 'dermatologist dermatologue skin peau'),
  specialty('digestive-surgery', 'Digestive surgery', 'Chirurgie viscérale et digestive', [14, 78]),
  specialty('emergency-medicine', 'Emergency medicine', 'Médecine d’urgence', [59], 'urgences urgentiste'),
  specialty('endocrinology', 'Endocrinology and diabetes', 'Endocrinologie, diabétologie, nutrition', [16, 62], 'endocrinologist endocrinologue diabétologue thyroid thyroïde'),
  specialty('ent', 'Ear, nose and throat', 'ORL et chirurgie cervico-faciale', [34, 39, 86], 'ENT otolaryngology oto-rhino-laryngologie'),
  specialty('forensic-medicine', 'Forensic medicine', 'Médecine légale', [60]),
  specialty('gastroenterology', 'Gastroenterology and hepatology', 'Gastro-entérologie et hépatologie', [24], 'gastroenterologist gastroentérologue liver foie'),
  specialty('general-practice', 'General practice', 'Médecine générale', [26, 53, 54], 'GP généraliste family'),
  specialty('general-surgery', 'General surgery', 'Chirurgie générale', [5], 'surgeon chirurgien'),
  specialty('genetics', 'Medical genetics', 'Génétique médicale', [17]),
  specialty('geriatrics', 'Geriatrics', 'Gériatrie', [18], 'geriatrician gériatre elderly'),
  specialty('gynaecology', 'Medical gynaecology', 'Gynécologie médicale', [19, 52], 'gynaecologist gynecology gynécologue'),
  specialty('haematology', 'Haematology', 'Hématologie', [21, 22, 23, 71], 'haematologist hematology hématologue blood sang'),
  specialty('infectious-diseases', 'Infectious and tropical diseases', 'Maladies infectieuses et tropicales', [58], 'infectiologie infectiologue'),
  specialty('intensive-care', 'Intensive care', 'Médecine intensive-réanimation', [46, 82], 'ICU'),
  specialty('internal-medicine', 'Internal medicine', 'Médecine interne et immunologie clinique', [27, 72], 'interniste immunology'),
  specialty('laboratory-medicine', 'Laboratory medicine', 'Biologie médicale', [3, 63, 64, 65, 66, 67], 'biology biologiste'),
  specialty('maxillofacial-surgery', 'Maxillofacial surgery', 'Chirurgie maxillo-faciale', [6, 7, 68, 77]),
  specialty('medical-research', 'Medical research', 'Recherche médicale', [47]),
  specialty('nephrology', 'Nephrology', 'Néphrologie', [30, 83], 'nephrologist néphrologue kidney rein'),
  specialty('neurology', 'Neurology', 'Neurologie', [32, 84], 'neurologist neurologue'),
  specialty('neuropsychiatry', 'Neuropsychiatry', 'Neuropsychiatrie', [33]),
  specialty('neurosurgery', 'Neurosurgery', 'Neurochirurgie', [31]),
  specialty('nuclear-medicine', 'Nuclear medicine', 'Médecine nucléaire', [28]),
  specialty('obstetrics', 'Obstetrics and gynaecology', 'Gynécologie-obstétrique', [20, 51], 'gynaecologist gynecology gynécologue obstétricien'),
  specialty('occupational-medicine', 'Occupational medicine', 'Médecine du travail', [25]),
  specialty('oncology', 'Oncology', 'Oncologie', [35, 36], 'oncologist oncologue cancer cancérologie'),
  specialty('ophthalmology', 'Ophthalmology', 'Ophtalmologie', [38, 85], 'ophthalmologist ophtalmologue eye œil'),
  specialty('oral-surgery', 'Oral surgery and stomatology', 'Chirurgie orale et stomatologie', [50, 56]),
  specialty('orthopaedics', 'Orthopaedics and trauma', 'Chirurgie orthopédique et traumatologie', [8], 'orthopedics orthopédie orthopédiste'),
  specialty('paediatric-surgery', 'Paediatric surgery', 'Chirurgie pédiatrique', [9, 69, 70], 'pediatric'),
  specialty('paediatrics', 'Paediatrics', 'Pédiatrie', [40, 87, 88, 89, 90], 'paediatrician pediatrics pédiatre néonatologie neonatology'),
  specialty('pathology', 'Pathology', 'Anatomie et cytologie pathologiques', [1], 'anapath'),
  specialty('plastic-surgery', 'Plastic and reconstructive surgery', 'Chirurgie plastique et reconstructrice', [10]),
  specialty('psychiatry', 'Psychiatry', 'Psychiatrie', [42, 93], 'psychiatrist psychiatre'),
  specialty('public-health', 'Public health', 'Santé publique', [49, 75, 95]),
  specialty('radiology', 'Radiology', 'Radiologie et imagerie médicale', [44, 55, 74, 94], 'radiologist radiologue imaging'),
  specialty('radiotherapy', 'Radiotherapy', 'Radiothérapie', [37, 45]),
  specialty('rehabilitation', 'Physical medicine and rehabilitation', 'Médecine physique et réadaptation', [29], 'MPR rééducation'),
  specialty('respiratory-medicine', 'Respiratory medicine', 'Pneumologie', [41, 91], 'pulmonology pneumologue lung poumon'),
  specialty('rheumatology', 'Rheumatology', 'Rhumatologie', [48], 'rheumatologist rhumatologue'),
  specialty('thoracic-surgery', 'Thoracic and heart surgery', 'Chirurgie thoracique et cardio-vasculaire', [11], 'cardiac'),
  specialty('urology', 'Urology', 'Urologie', [12], 'urologist urologue'),
  specialty('vascular-medicine', 'Vascular medicine', 'Médecine vasculaire', [61], 'angiologie angiologue'),
  specialty('vascular-surgery', 'Vascular surgery', 'Chirurgie vasculaire', [13]),
  skill('addiction', 'Addiction care', 'Addictologie', 'alcohol alcool tobacco tabac'),
  skill('antibiotics', 'Antibiotic advice', 'Conseil en antibiothérapie'),
  skill('anticoagulation', 'Anticoagulation', 'Anticoagulation', 'INR AVK'),
  skill('arrhythmia', 'Heart rhythm disorders', 'Rythmologie', 'arrhythmia arythmie fibrillation'),
  skill('breastfeeding', 'Breastfeeding support', 'Accompagnement de l’allaitement'),
  skill('dermoscopy', 'Dermoscopy', 'Dermoscopie', 'dermatoscopie melanoma mélanome'),
  skill('diabetic-foot', 'Diabetic foot', 'Pied diabétique'),
  skill('ecg', 'ECG reading', 'Lecture d’ECG', 'EKG electrocardiogram électrocardiogramme'),
  skill('eeg', 'EEG reading', 'Lecture d’EEG', 'epilepsy épilepsie'),
  skill('heart-failure', 'Heart failure', 'Insuffisance cardiaque'),
  skill('home-care', 'Home nursing', 'Soins infirmiers à domicile'),
  skill('hypertension', 'Hypertension', 'Hypertension artérielle', 'HTA'),
  skill('insulin', 'Insulin therapy', 'Insulinothérapie', 'diabetes diabète'),
  skill('medication-review', 'Medication review', 'Conciliation médicamenteuse', 'pharmacy pharmacie'),
  skill('memory', 'Memory disorders', 'Troubles de la mémoire', 'Alzheimer dementia démence'),
  skill('nutrition', 'Nutrition and dietetics', 'Nutrition et diététique', 'obesity obésité'),
  skill('pain', 'Pain management', 'Prise en charge de la douleur', 'algologie'),
  skill('palliative-care', 'Palliative care', 'Soins palliatifs'),
  skill('patient-education', 'Patient education', 'Éducation thérapeutique', 'ETP'),
  skill('pregnancy', 'Pregnancy follow-up', 'Suivi de grossesse', 'midwife sage-femme'),
  skill('retinography', 'Retinal photograph reading', 'Lecture de rétinographies', 'fundus'),
  skill('sleep', 'Sleep medicine', 'Médecine du sommeil', 'apnoea apnée'),
  skill('spirometry', 'Spirometry', 'Spirométrie', 'EFR asthma asthme COPD BPCO'),
  skill('sports-medicine', 'Sports medicine', 'Médecine du sport'),
  skill('stoma-care', 'Stoma care', 'Stomathérapie'),
  skill('travel-medicine', 'Travel medicine and vaccination', 'Médecine des voyages et vaccination'),
  skill('ultrasound', 'Ultrasound', 'Échographie'),
  skill('wound-care', 'Wound care', 'Plaies et cicatrisation', 'ulcer ulcère escarre pansement'),
]
