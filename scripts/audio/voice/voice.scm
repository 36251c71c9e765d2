;; Sets up Festival's voice for the cues: its pace, its pauses, and the words that its dictionary lacks.
(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (append hts_engine_params '(("-r" 0.85))))

(lex.add.entry '("heaviness" nil (((hh eh) 1) ((v iy) 0) ((n ax s) 0))))

;; The dictionary gives these a syllable that nobody says.
(lex.add.entry '("comfortable" nil (((k ah m f) 1) ((t er) 0) ((b ax l) 0))))
(lex.add.entry '("comfortably" nil (((k ah m f) 1) ((t er) 0) ((b l iy) 0))))
(lex.add.entry '("usually" nil (((y uw) 1) ((zh ax) 0) ((l iy) 0))))

(define (require_known_words utt)
  "Stops at a word that Festival would have to guess at."
  (mapcar
   (lambda (word)
     (if (not (lex.lookup_all (downcase (item.name word))))
         (error "Add this word to voice.scm:" (item.name word))))
   (utt.relation.items utt 'Word)))

(define (sentence_wave sentence)
  "One sentence, with 0.3 s of silence after it."
  (let ((utt (utt.synth (eval (list 'Utterance 'Text sentence)))))
    (require_known_words utt)
    (let ((wave (wave.copy (utt.wave utt))))
      (wave.resize wave (+ (cadr (assoc 'num_samples (wave.info wave))) 9600) 1)
      wave)))

(define (save_cue path sentences)
  (let ((wave (sentence_wave (car sentences))))
    (mapcar (lambda (sentence) (wave.append wave (sentence_wave sentence))) (cdr sentences))
    (wave.save wave path 'riff)))
