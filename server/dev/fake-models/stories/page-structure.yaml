# The 16 panels in order. A panel shows a beat of the story, or an aside that fits after the
# preceding beat of any story. Asides join the page from `minPanelCount` panels.
- { beatIndex: 0, shotType: wide, cast: all }
- { asideIndex: 0, minPanelCount: 9, shotType: close-up, props: [null, musical-note] }
- { asideIndex: 1, minPanelCount: 16, shotType: high-angle, cast: pair, props: [null, butterfly] }
- { beatIndex: 1, shotType: medium }
- { asideIndex: 2, minPanelCount: 9, shotType: close-up, props: [null, sweat-droplets] }
- { asideIndex: 3, minPanelCount: 12, shotType: wide, cast: pair, props: [warning] }
- { beatIndex: 2, shotType: action, cast: pair }
- { asideIndex: 4, minPanelCount: 12, shotType: medium, props: [fire, thumbs-up] }
- { asideIndex: 5, minPanelCount: 16, shotType: low-angle, cast: all, effect: sparkles }
- { asideIndex: 6, minPanelCount: 16, shotType: wide, props: [null, red-question-mark] }
- { beatIndex: 3, shotType: high-angle, cast: pair }
- { asideIndex: 7, minPanelCount: 9, shotType: close-up, props: [null, exclamation-question-mark] }
- { asideIndex: 8, minPanelCount: 16, shotType: wide, cast: all, props: [null, hourglass-not-done] }
- { beatIndex: 4, shotType: low-angle }
- { asideIndex: 9, minPanelCount: 12, shotType: close-up, props: [null, glowing-star] }
- { beatIndex: 5, shotType: medium, cast: all }
